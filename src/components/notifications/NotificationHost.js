import { useEffect } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { useChatUnreadCount } from '../../hooks/useChats';
import { useUnreadCount } from '../../hooks/useNotifications';
import { usePushRegistration, usePushTaps } from '../../hooks/usePush';
import { useSocketFrames } from '../../hooks/useSocketFrames';
import { reportError } from '../../services/crashReports';
import { refreshInbox } from '../../services/notifications/inbox';
import { openNotification } from '../../services/notifications/openNotification';
import { hideActionToast, showToast } from '../../stores/toastStore';

function announceNotification(notification) {
  refreshInbox();
  showToast(notification.title, {
    tone: 'info',
    detail: notification.body,
    action: { label: 'Open', onPress: () => openNotification(notification) },
  });
}

/** Handles live notifications, pushes and the app icon's badge. Mount one per membership. */
export function NotificationHost() {
  const { notifications } = useAdapters();
  const unreadCount = useUnreadCount();
  const chatUnreadCount = useChatUnreadCount();
  usePushRegistration();
  usePushTaps();
  useSocketFrames('notification.new', announceNotification);

  useEffect(() => {
    if (unreadCount === undefined) return;
    notifications.setBadgeCount(unreadCount + chatUnreadCount).catch(reportError);
  }, [notifications, unreadCount, chatUnreadCount]);

  // The toast's action opens a record of this membership.
  useEffect(() => hideActionToast, []);

  return null;
}
