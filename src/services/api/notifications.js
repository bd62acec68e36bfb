import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').PageNotificationResponse>} */
export async function fetchNotifications({ cursor, signal }) {
  const response = await httpClient.get('/notifications', { params: { cursor }, signal });
  return response.data;
}

/** @returns {Promise<number>} */
export async function fetchUnreadCount({ signal }) {
  const response = await httpClient.get('/notifications/unread-count', { signal });
  return response.data.unreadCount;
}

export async function postNotificationRead(notificationId) {
  await httpClient.post(`/notifications/${notificationId}/read`);
}

export async function postAllNotificationsRead() {
  await httpClient.post('/notifications/read');
}

/** @param {import('./schema').PushTokenCreate} device */
export async function postPushToken(device) {
  await httpClient.post('/push-tokens', device);
}
