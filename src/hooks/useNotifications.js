import { useQuery } from '@tanstack/react-query';

import { fetchNotifications, fetchUnreadCount } from '../services/api/notifications';
import { INBOX_KEY, UNREAD_COUNT_KEY } from '../services/notifications/inbox';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery({ queryKey: INBOX_KEY, fetchPage: fetchNotifications });
}

/** Returns undefined until the count is known. */
export function useUnreadCount() {
  return useQuery({ queryKey: UNREAD_COUNT_KEY, queryFn: fetchUnreadCount }).data;
}
