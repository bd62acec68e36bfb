import { httpClient } from './httpClient';
import { fetchAllItems } from './pagination';

/** @typedef {import('./schema').SalaryPeriodResponse} SalaryPeriod */

/** @returns {Promise<SalaryPeriod[]>} */
export function fetchSalaryPeriods(params) {
  return fetchAllItems('/salary-periods', params);
}

/** @returns {Promise<SalaryPeriod>} */
export async function fetchSalaryPeriod(periodId, signal) {
  const response = await httpClient.get(`/salary-periods/${periodId}`, { signal });
  return response.data;
}

/** @returns {Promise<import('./schema').PageSalaryOrderResponse>} */
export async function fetchSalaryOrders(periodId, params, signal) {
  const response = await httpClient.get(`/salary-periods/${periodId}/orders`, { params, signal });
  return response.data;
}

/**
 * @param {import('./schema').SalaryAdjustmentCreate} request
 * @returns {Promise<SalaryPeriod>}
 */
export async function postSalaryAdjustment(periodId, request) {
  const response = await httpClient.post(`/salary-periods/${periodId}/adjustments`, request);
  return response.data;
}

/** @returns {Promise<SalaryPeriod>} */
export async function deleteSalaryAdjustment(periodId, adjustmentId) {
  const response = await httpClient.delete(
    `/salary-periods/${periodId}/adjustments/${adjustmentId}`,
  );
  return response.data;
}

/**
 * @param {import('./schema').SalaryPayRequest} request
 * @returns {Promise<SalaryPeriod>}
 */
export async function postSalaryPayment(periodId, request) {
  const response = await httpClient.post(`/salary-periods/${periodId}/pay`, request);
  return response.data;
}
