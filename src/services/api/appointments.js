import { httpClient } from './httpClient';
import { fetchAllItems } from './pagination';

/** @returns {Promise<import('./schema').AppointmentResponse[]>} */
export function fetchAllAppointments(params) {
  return fetchAllItems('/appointments', params);
}

/** @returns {Promise<import('./schema').PageAppointmentResponse>} */
export async function fetchAppointments(params, signal) {
  const response = await httpClient.get('/appointments', { params, signal });
  return response.data;
}

/** @returns {Promise<import('./schema').AppointmentResponse>} */
export async function fetchAppointment(appointmentId) {
  const response = await httpClient.get(`/appointments/${encodeURIComponent(appointmentId)}`);
  return response.data;
}

/**
 * @param {import('./schema').AppointmentCreate} request
 * @returns {Promise<import('./schema').AppointmentResponse>}
 */
export async function postAppointment(request) {
  const response = await httpClient.post('/appointments', request);
  return response.data;
}

/**
 * @param {import('./schema').AppointmentUpdate} request
 * @returns {Promise<import('./schema').AppointmentResponse>}
 */
export async function patchAppointment(appointmentId, request) {
  const response = await httpClient.patch(`/appointments/${appointmentId}`, request);
  return response.data;
}

async function fetchAvailability(resource, { branchId, ...params }) {
  const response = await httpClient.get(`/branches/${branchId}/${resource}`, { params });
  return response.data.items;
}

/**
 * @param {{branchId: string, serviceIds: string[], date: string}} filters
 * @returns {Promise<import('./schema').Slot[]>}
 */
export function fetchSlots(filters) {
  return fetchAvailability('slots', filters);
}

/**
 * @param {{branchId: string, serviceIds: string[]}} filters
 * @returns {Promise<import('./schema').AvailableDay[]>}
 */
export function fetchAvailableDays(filters) {
  return fetchAvailability('available-days', filters);
}
