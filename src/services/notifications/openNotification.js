import { router } from 'expo-router';

import { useSessionStore } from '../../stores/sessionStore';
import { hideActionToast } from '../../stores/toastStore';
import { reportUnlessApiError } from '../session';
import { markNotificationRead } from './inbox';

const STAFF_PATHS = {
  order: '/orders',
  appointment: '/appointments',
  handover: '/cash/handovers',
  payment: '/money/payments',
};
const CLIENT_PATHS = { order: '/my/orders', appointment: '/my/visits' };

/** Takes an inbox entry or the data of a push. A push without an inbox entry has no `id`. */
export function openNotification({ id, isRead, recordType, recordId }) {
  const { role } = useSessionStore.getState().profile;
  const basePath = (role === 'client' ? CLIENT_PATHS : STAFF_PATHS)[recordType];
  // The notification's toast would cover the top of the record.
  hideActionToast();
  // A newer server may send a `recordType` that this release has no screen for.
  router.push(basePath ? `${basePath}/${recordId}` : '/notifications');
  if (id && !isRead) markNotificationRead(id).catch(reportUnlessApiError);
}
