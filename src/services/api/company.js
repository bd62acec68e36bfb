import { httpClient } from './httpClient';

/**
 * @param {import('./schema').CompanyUpdate} request
 * @returns {Promise<import('./schema').CompanyResponse>}
 */
export async function patchCompany(request) {
  const response = await httpClient.patch('/company', request);
  return response.data;
}
