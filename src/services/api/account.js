import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').Profile>} */
export async function patchProfile(changes) {
  const response = await httpClient.patch('/me', changes);
  return response.data;
}

/** @returns {Promise<import('./schema').Profile>} */
export async function postContact(identifier, code) {
  const response = await httpClient.post('/me/contacts', { identifier, code });
  return response.data;
}

/** @returns {Promise<import('./schema').Membership[]>} */
export async function fetchMemberships() {
  const response = await httpClient.get('/me/memberships');
  return response.data.items;
}

/** @returns {Promise<import('./schema').SessionResponse>} */
export async function switchCompany(companyId) {
  const response = await httpClient.post('/companies/switch', { companyId });
  return response.data;
}

/** @returns {Promise<import('./schema').AccountDeletionResponse>} */
export async function deleteAccount() {
  const response = await httpClient.delete('/me');
  return response.data;
}
