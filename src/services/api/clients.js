import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').PageClientResponse>} */
export async function fetchClients(params, signal) {
  const response = await httpClient.get('/clients', { params, signal });
  return response.data;
}

/** @returns {Promise<import('./schema').ClientResponse>} */
export async function fetchClient(clientId) {
  const response = await httpClient.get(`/clients/${encodeURIComponent(clientId)}`);
  return response.data;
}

/**
 * @param {import('./schema').ClientCreate} request
 * @returns {Promise<import('./schema').ClientResponse>}
 */
export async function postClient(request) {
  const response = await httpClient.post('/clients', request);
  return response.data;
}

/**
 * @param {import('./schema').VehicleCreate} request
 * @returns {Promise<import('./schema').VehicleResponse>}
 */
export async function postVehicle(request) {
  const response = await httpClient.post('/vehicles', request);
  return response.data;
}

/**
 * @param {import('./schema').ClientUpdate} request
 * @returns {Promise<import('./schema').ClientResponse>}
 */
export async function patchClient(clientId, request) {
  const response = await httpClient.patch(`/clients/${clientId}`, request);
  return response.data;
}

/** @returns {Promise<import('./schema').PageVehicleResponse>} */
export async function fetchVehicles(params, { timeout }) {
  const response = await httpClient.get('/vehicles', { params, timeout });
  return response.data;
}

/**
 * @param {import('./schema').VehicleUpdate} request
 * @returns {Promise<import('./schema').VehicleResponse>}
 */
export async function patchVehicle(vehicleId, request) {
  const response = await httpClient.patch(`/vehicles/${vehicleId}`, request);
  return response.data;
}
