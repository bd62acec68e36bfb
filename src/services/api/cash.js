import { httpClient } from './httpClient';
import { fetchAllItems } from './pagination';

/** @returns {Promise<import('./schema').CashBalance[]>} */
export function fetchCashBalances(branchId) {
  return fetchAllItems('/cash-balances', { branchId });
}

/** @returns {Promise<import('./schema').EmployeeCash>} */
export async function fetchCashBalance(employeeId) {
  const response = await httpClient.get(`/cash-balances/${employeeId}`);
  return response.data;
}

/**
 * @param {{employeeId: string, handoverId?: string, cursor?: string}} params
 * @returns {Promise<import('./schema').PageCashEntryResponse>}
 */
export async function fetchCashEntries(params, signal) {
  const response = await httpClient.get('/cash-entries', { params, signal });
  return response.data;
}

/**
 * @param {{employeeId?: string, branchId?: string, cursor?: string}} params
 * @returns {Promise<import('./schema').PageHandoverResponse>}
 */
export async function fetchHandovers(params, signal) {
  const response = await httpClient.get('/handovers', { params, signal });
  return response.data;
}

/** @returns {Promise<import('./schema').HandoverResponse[]>} */
export function fetchPendingHandovers() {
  return fetchAllItems('/handovers', { status: 'pending' });
}

/** @returns {Promise<import('./schema').HandoverResponse>} */
export async function fetchHandover(handoverId) {
  const response = await httpClient.get(`/handovers/${handoverId}`);
  return response.data;
}

/**
 * @param {import('./schema').HandoverCreate} request
 * @returns {Promise<import('./schema').HandoverResponse>}
 */
export async function postHandover(request) {
  const response = await httpClient.post('/handovers', request);
  return response.data;
}

/** @param {import('./schema').HandoverConfirmation} request */
export async function postHandoverConfirmation(handoverId, request) {
  await httpClient.post(`/handovers/${handoverId}/confirm`, request);
}

/** @param {import('./schema').HandoverRejection} request */
export async function postHandoverRejection(handoverId, request) {
  await httpClient.post(`/handovers/${handoverId}/reject`, request);
}
