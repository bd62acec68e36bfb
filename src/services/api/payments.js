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

/** @returns {Promise<import('./schema').PagePaymentDetails>} */
export async function fetchPayments(params, signal) {
  const response = await httpClient.get('/payments', { params, signal });
  return response.data;
}

/** @returns {Promise<import('./schema').PaymentDetails>} */
export async function fetchPayment(paymentId) {
  const response = await httpClient.get(`/payments/${paymentId}`);
  return response.data;
}

/** @param {import('./schema').PaymentVoid} request */
export async function postPaymentVoid(paymentId, request) {
  await httpClient.post(`/payments/${paymentId}/void`, request);
}

export async function postPaymentKeep(paymentId) {
  await httpClient.post(`/payments/${paymentId}/keep`);
}

/**
 * @param {import('./schema').PrepaymentUse} request
 * @returns {Promise<import('./schema').OrderResponse>}
 */
export async function postPrepaymentUse(orderId, request) {
  const response = await httpClient.post(`/orders/${orderId}/prepayments`, request);
  return response.data;
}
