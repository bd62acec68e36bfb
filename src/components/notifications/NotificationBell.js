import { router } from 'expo-router';

import { useUnreadCount } from '../../hooks/useNotifications';
import { IconButton } from '../ui/IconButton';

export function NotificationBell() {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
