import { postAllNotificationsRead, postNotificationRead } from '../api/notifications';
import { updatePagedItems } from '../pagedCache';
import { queryClient } from '../queryClient';

export const INBOX_KEY = ['notifications', 'list'];
export const UNREAD_COUNT_KEY = ['notifications', 'unreadCount'];

export function refreshInbox() {
  return queryClient.invalidateQueries({ queryKey: ['notifications'] });
}

/** If the request fails, the refetch that follows restores the unread state. */
export async function markNotificationRead(notificationId) {
  updatePagedItems(INBOX_KEY, (item) =>
    item.id === notificationId ? { ...item, isRead: true } : item,
  );
  await postNotificationRead(notificationId).finally(refreshInbox);
}

export async function markAllNotificationsRead() {
  await postAllNotificationsRead();
  await refreshInbox();
}
