import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').CallResponse>} */
export async function fetchCall(callId) {
  const response = await httpClient.get(`/calls/${callId}`);
  return response.data;
}

/**
 * Returns the ringing and active calls of one chat, or of all the caller's chats.
 * @returns {Promise<import('./schema').CallResponse[]>}
 */
export async function fetchOngoingCalls(chatId) {
  const response = await httpClient.get('/calls', { params: { chatId } });
  return response.data.items;
}

/** @returns {Promise<import('./schema').IceServer[]>} */
export async function fetchIceServers() {
  const response = await httpClient.get('/turn-credentials');
  return response.data.iceServers;
}
