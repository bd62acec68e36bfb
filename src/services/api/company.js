import { httpClient } from './httpClient';

/**
 * @param {import('./schema').CompanyUpdate} request
 * @returns {Promise<import('./schema').CompanyResponse>}
 */
export async function patchCompany(request) {
  const response = await httpClient.patch('/company', request);
  return response.data;
}

/** @returns {Promise<import('./schema').CompanyResponse>} */
export async function postCompanyCode() {
  const response = await httpClient.post('/company/code');
  return response.data;
}

/** @returns {Promise<import('./schema').CurrencyLock>} */
export async function fetchCurrencyLock() {
  const response = await httpClient.get('/company/currency-lock');
  return response.data;
}
