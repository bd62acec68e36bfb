import { fetchAllItems } from './pagination';

/** @returns {Promise<import('./schema').UserResponse[]>} */
export function fetchEmployees() {
  return fetchAllItems('/users');
}
