import { httpClient } from './httpClient';

/**
 * @param {import('./schema').CompanyCreate} company
 * @returns {Promise<import('./schema').SessionResponse>}
 */
export async function createCompany(company) {
  const response = await httpClient.post('/companies', company);
  return response.data;
}

/**
 * @param {import('./schema').JoinRequest} request
 * @returns {Promise<import('./schema').SessionResponse>}
 */
export async function joinCompany(request) {
  const response = await httpClient.post('/companies/join', request);
  return response.data;
}
