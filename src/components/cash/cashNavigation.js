import { router } from 'expo-router';

/** @param {'payments' | 'handovers'} [view] */
export function openEmployeeCash(employeeId, view = 'payments') {
  router.navigate({ pathname: '/cash', params: { employeeId, view } });
}

export function openHandover(handover) {
  router.navigate(`/cash/handovers/${handover.id}`);
}
