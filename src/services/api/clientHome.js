import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').ClientHomeResponse>} */
export async function fetchClientHome() {
  const response = await httpClient.get('/client-home');
  return response.data;
}
