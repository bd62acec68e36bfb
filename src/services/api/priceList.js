import { fetchAllItems } from './pagination';

/** @returns {Promise<import('./schema').ServiceResponse[]>} */
export function fetchServices() {
  return fetchAllItems('/services');
}
