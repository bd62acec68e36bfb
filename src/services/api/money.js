import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').MoneySummary>} */
export async function fetchMoneySummary(params, signal) {
  const response = await httpClient.get('/money-summary', { params, signal });
  return response.data;
}

/** @returns {Promise<import('./schema').PageClientBalance>} */
export async function fetchClientBalances(params, signal) {
  const response = await httpClient.get('/client-balances', { params, signal });
  return response.data;
}

/** @returns {Promise<import('./schema').BalanceTotals>} */
export async function fetchBalanceTotals() {
  const response = await httpClient.get('/client-balance-totals');
  return response.data;
}

/** @returns {Promise<import('./schema').PageStatementEntry>} */
export async function fetchStatement(clientId, params, signal) {
  const response = await httpClient.get(`/clients/${clientId}/statement`, { params, signal });
  return response.data;
}
