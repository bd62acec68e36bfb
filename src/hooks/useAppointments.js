import { useQuery } from '@tanstack/react-query';

import {
  fetchAllAppointments,
  fetchAppointment,
  fetchAppointments,
  fetchAvailableDays,
  fetchSlots,
} from '../services/api/appointments';
import { findListedAppointment, getAppointmentKey } from '../services/appointmentWrites';
import { listWeekDates } from '../utils/schedule';
import { usePagedQuery } from './usePagedQuery';
import { useActiveEntries } from './useQueueEntries';

/** Returns a function that marks an appointment as converted while its order is in the queue. */
export function useQueuedConversions() {
  const entries = useActiveEntries();
  return (appointment) => {
    const entry = entries.find(({ request }) => request.appointmentId === appointment.id);
    return entry ? { ...appointment, status: 'converted', orderId: entry.id } : appointment;
  };
}

/** Loads every appointment of the week that contains `date`. */
export function useWeekAppointments(branchId, date) {
  const applyQueuedConversion = useQueuedConversions();
  const weekDates = listWeekDates(date);
  const filters = { branchId, from: weekDates[0], to: weekDates.at(-1) };
  const query = useQuery({
    queryKey: ['appointments', 'week', filters],
    queryFn: () => fetchAllAppointments(filters),
  });
  return { ...query, data: query.data?.map(applyQueuedConversion) };
}

export function useAppointment(appointmentId) {
  const applyQueuedConversion = useQueuedConversions();
  const query = useQuery({
    queryKey: getAppointmentKey(appointmentId),
    queryFn: () => fetchAppointment(appointmentId),
    // A list row holds the whole appointment, so its screen opens at once and offline.
    initialData: () => findListedAppointment(appointmentId),
    staleTime: 0,
  });
  return { ...query, data: query.data && applyQueuedConversion(query.data) };
}

export function useAppointments(filters) {
  return usePagedQuery({
    queryKey: ['appointments', 'list', filters],
    fetchPage: ({ cursor, signal }) => fetchAppointments({ ...filters, cursor }, signal),
  });
}

function hasSelection({ branchId, serviceIds }) {
  return Boolean(branchId) && serviceIds.length > 0;
}

export function useSlots(filters) {
  return useQuery({
    queryKey: ['appointments', 'slots', filters],
    queryFn: () => fetchSlots(filters),
    enabled: hasSelection(filters) && Boolean(filters.date),
    staleTime: 0,
  });
}

export function useAvailableDays(filters) {
  return useQuery({
    queryKey: ['appointments', 'availableDays', filters],
    queryFn: () => fetchAvailableDays(filters),
    enabled: hasSelection(filters),
    staleTime: 0,
  });
}
