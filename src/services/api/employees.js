import { httpClient } from './httpClient';
import { fetchAllItems } from './pagination';

/** @returns {Promise<import('./schema').UserResponse[]>} */
export function fetchEmployees() {
  return fetchAllItems('/users');
}

/**
 * @param {string} userId
 * @param {import('./schema').UserUpdate} request
 * @returns {Promise<import('./schema').UserResponse>}
 */
export async function patchEmployee(userId, request) {
  const response = await httpClient.patch(`/users/${userId}`, request);
  return response.data;
}
