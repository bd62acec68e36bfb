import { httpClient } from './httpClient';

/**
 * @param {import('./schema').PaymentCreate} request
 * @returns {Promise<import('./schema').PaymentResponse>}
 */
export async function postPayment(request) {
  const response = await httpClient.post('/payments', request);
  return response.data;
}

/**
 * @param {import('./schema').RefundCreate} request
 * @returns {Promise<import('./schema').PaymentResponse>}
 */
export async function postRefund(request) {
  const response = await httpClient.post('/refunds', request);
  return response.data;
}
