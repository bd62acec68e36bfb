import { patchAppointment, postAppointment } from './api/appointments';
import { findCachedItem } from './pagedCache';
import { invalidateResources, queryClient } from './queryClient';

export function getAppointmentKey(appointmentId) {
  return ['appointments', 'detail', appointmentId];
}

export function findListedAppointment(appointmentId) {
  return (
    findCachedItem(['appointments', 'week'], appointmentId, (rows) => rows) ??
    findCachedItem(['appointments', 'list'], appointmentId) ??
    findCachedItem(['home'], appointmentId, (home) => home.appointments ?? [])
  );
}

async function storeWriteResult(writePromise) {
  try {
    const appointment = await writePromise;
    queryClient.setQueryData(getAppointmentKey(appointment.id), appointment);
    return appointment;
  } finally {
    // A rejection such as slot_unavailable also means that the cached schedule is stale.
    invalidateResources(['appointments', 'home']);
  }
}

export function createAppointment(request) {
  return storeWriteResult(postAppointment(request));
}

export function updateAppointment(appointmentId, changes) {
  return storeWriteResult(patchAppointment(appointmentId, changes));
}
