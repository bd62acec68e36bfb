import { httpClient } from './httpClient';
import { fetchAllItems } from './pagination';

/** @returns {Promise<import('./schema').OrderResponse[]>} */
export function fetchOpenOrders(params) {
  return fetchAllItems('/open-orders', params);
}

/** @returns {Promise<import('./schema').PageOrderSummary>} */
export async function fetchOrders(params, signal) {
  const response = await httpClient.get('/orders', { params, signal });
  return response.data;
}

/** @returns {Promise<import('./schema').OrderCounts>} */
export async function fetchOrderCounts(params) {
  const response = await httpClient.get('/order-counts', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').OrderResponse>} */
export async function fetchOrder(orderId) {
  const response = await httpClient.get(`/orders/${encodeURIComponent(orderId)}`);
  return response.data;
}

/**
 * @param {import('./schema').OrderCreate} request
 * @returns {Promise<import('./schema').OrderResponse>}
 */
export async function postOrder(request) {
  const response = await httpClient.post('/orders', request);
  return response.data;
}

/**
 * @param {import('./schema').OrderUpdate} request
 * @returns {Promise<import('./schema').OrderResponse>}
 */
export async function patchOrder(orderId, request) {
  const response = await httpClient.patch(`/orders/${orderId}`, request);
  return response.data;
}

/**
 * @param {import('./schema').StageChange} request
 * @returns {Promise<import('./schema').OrderResponse>}
 */
export async function postStageEvent(orderId, request) {
  const response = await httpClient.post(`/orders/${orderId}/stage-events`, request);
  return response.data;
}
