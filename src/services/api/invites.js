import { httpClient } from './httpClient';
import { fetchAllItems } from './pagination';

/**
 * @param {import('./schema').InviteCreate} request
 * @returns {Promise<import('./schema').InviteResponse>}
 */
export async function postInvite(request) {
  const response = await httpClient.post('/invites', request);
  return response.data;
}

/** @returns {Promise<import('./schema').InviteResponse[]>} */
export function fetchPendingInvites() {
  return fetchAllItems('/invites');
}

export async function deleteInvite(inviteId) {
  await httpClient.delete(`/invites/${inviteId}`);
}
