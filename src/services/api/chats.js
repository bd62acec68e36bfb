import { httpClient } from './httpClient';
import { fetchAllItems } from './pagination';

/** @returns {Promise<import('./schema').PageChatSummary>} */
export async function fetchChats({ kind, cursor, signal }) {
  const response = await httpClient.get('/chats', { params: { kind, cursor }, signal });
  return response.data;
}

/** @returns {Promise<import('./schema').ChatResponse>} */
export async function fetchChat(chatId, { signal }) {
  const response = await httpClient.get(`/chats/${chatId}`, { signal });
  return response.data;
}

/**
 * Returns the chat that `fields` identify, and creates it if there is none.
 * @returns {Promise<import('./schema').ChatResponse>}
 */
export async function postChat(fields) {
  const response = await httpClient.post('/chats', fields);
  return response.data;
}

/** @returns {Promise<import('./schema').ChatResponse>} */
export async function renameChat(chatId, name) {
  const response = await httpClient.patch(`/chats/${chatId}`, { name });
  return response.data;
}

/** @returns {Promise<import('./schema').ChatResponse>} */
export async function addChatMembers(chatId, memberIds) {
  const response = await httpClient.post(`/chats/${chatId}/members`, { memberIds });
  return response.data;
}

export async function leaveChat(chatId) {
  await httpClient.post(`/chats/${chatId}/leave`);
}

/** @returns {Promise<import('./schema').PageMessageResponse>} Newest first. */
export async function fetchMessages(chatId, { cursor, signal }) {
  const response = await httpClient.get(`/chats/${chatId}/messages`, {
    params: { cursor },
    signal,
  });
  return response.data;
}

/** @returns {Promise<number>} */
export async function fetchChatUnreadCount({ signal }) {
  const response = await httpClient.get('/chat-unread-count', { signal });
  return response.data.count;
}

/** @returns {Promise<import('./schema').ChatContact[]>} */
export function fetchChatContacts() {
  return fetchAllItems('/chat-contacts');
}
