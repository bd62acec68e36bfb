import { patchAppointment, postAppointment } from './api/appointments';
import { queryClient } from './queryClient';

export function getAppointmentKey(appointmentId) {
  return ['appointments', 'detail', appointmentId];
}

function listCachedRows(queryKey, selectRows) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => (data ? selectRows(data) : []));
}

export function findListedAppointment(appointmentId) {
  return [
    ...listCachedRows(['appointments', 'week'], (rows) => rows),
    ...listCachedRows(['appointments', 'list'], ({ pages }) => pages.flatMap(({ items }) => items)),
    ...listCachedRows(['home'], (home) => home.appointments ?? []),
  ].find(({ id }) => id === appointmentId);
}

async function submitAppointment(request) {
  try {
    const appointment = await request;
    queryClient.setQueryData(getAppointmentKey(appointment.id), appointment);
    return appointment;
  } finally {
    // A rejection such as slot_unavailable also means that the cached schedule is stale.
    queryClient.invalidateQueries({ queryKey: ['appointments'] });
    queryClient.invalidateQueries({ queryKey: ['home'] });
  }
}

export function createAppointment(request) {
  return submitAppointment(postAppointment(request));
}

export function updateAppointment(appointmentId, changes) {
  return submitAppointment(patchAppointment(appointmentId, changes));
}
