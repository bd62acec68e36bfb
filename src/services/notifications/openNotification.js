import { router } from 'expo-router';

import { useChatStore } from '../../stores/chatStore';
import { useSessionStore } from '../../stores/sessionStore';
import { hideActionToast, showErrorToast } from '../../stores/toastStore';
import { hideCallScreen, openIncomingCall } from '../calls';
import { reportUnlessApiError } from '../crashReports';
import { markNotificationRead } from './inbox';

const STAFF_PATHS = {
  order: '/orders',
  appointment: '/appointments',
  handover: '/cash/handovers',
  payment: '/money/payments',
  chat: '/chats',
};
const CLIENT_PATHS = { order: '/my/orders', appointment: '/my/visits', chat: '/chats' };

function openRecord(recordType, recordId) {
  if (recordType === 'chat' && recordId === useChatStore.getState().focusedChatId) return;

  const { role } = useSessionStore.getState().profile;
  const basePath = (role === 'client' ? CLIENT_PATHS : STAFF_PATHS)[recordType];
  // A newer server may send a `recordType` that this release has no screen for.
  router.push(basePath ? `${basePath}/${recordId}` : '/notifications');
}

async function openCall(callId) {
  try {
    const { chatId } = await openIncomingCall(callId);
    openRecord('chat', chatId);
  } catch (error) {
    reportUnlessApiError(error);
    showErrorToast(error);
  }
}

/** Takes an inbox entry or the data of a push. A push without an inbox entry has no `id`. */
export function openNotification({ id, isRead, recordType, recordId }) {
  // The notification's toast would cover the top of the record.
  hideActionToast();
  if (recordType === 'call') {
    openCall(recordId);
  } else {
    hideCallScreen();
    openRecord(recordType, recordId);
  }
  if (id && !isRead) markNotificationRead(id).catch(reportUnlessApiError);
}
