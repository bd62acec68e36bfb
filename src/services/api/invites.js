import { httpClient } from './httpClient';

/**
 * @param {import('./schema').InviteCreate} request
 * @returns {Promise<import('./schema').InviteResponse>}
 */
export async function postInvite(request) {
  const response = await httpClient.post('/invites', request);
  return response.data;
}
