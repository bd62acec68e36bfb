import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').PageLoyaltyEntryResponse>} */
export async function fetchLoyaltyEntries(params, signal) {
  const response = await httpClient.get('/loyalty-entries', { params, signal });
  return response.data;
}
