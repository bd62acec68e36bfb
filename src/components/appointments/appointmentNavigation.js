import { router } from 'expo-router';

export function openAppointment(appointment) {
  router.navigate(`/appointments/${appointment.id}`);
}

/** @param {{branchId: string, start: string, workstation: number}} slot */
export function openNewAppointment(slot) {
  router.navigate({ pathname: '/appointments/new', params: slot });
}

/** Opens the Schedule tab on today, replacing its earlier date and view. */
export function openSchedule() {
  router.navigate({ pathname: '/schedule', params: { date: '', view: 'day' } });
}
