import { httpClient } from './httpClient';
import { fetchAllItems } from './pagination';

/** @returns {Promise<import('./schema').ServiceResponse[]>} */
export function fetchServices() {
  return fetchAllItems('/services');
}

/**
 * @param {import('./schema').ServiceCreate} request
 * @returns {Promise<import('./schema').ServiceResponse>}
 */
export async function postService(request) {
  const response = await httpClient.post('/services', request);
  return response.data;
}

/**
 * @param {import('./schema').ServiceUpdate} request
 * @returns {Promise<import('./schema').ServiceResponse>}
 */
export async function patchService(serviceId, request) {
  const response = await httpClient.patch(`/services/${serviceId}`, request);
  return response.data;
}
