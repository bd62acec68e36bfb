import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').HomeResponse>} */
export async function fetchHome(branchId) {
  const response = await httpClient.get('/home', { params: { branchId } });
  return response.data;
}
