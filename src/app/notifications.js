import { MarkAllReadButton } from '../components/notifications/MarkAllReadButton';
import { NotificationRow } from '../components/notifications/NotificationRow';
import { NOTIFICATION_TOPICS } from '../components/notifications/notificationText';
import { PushPrompt } from '../components/notifications/PushPrompt';
import { ConnectionBanner } from '../components/shell/ConnectionBanner';
import { EmptyView } from '../components/ui/EmptyView';
import { PagedList } from '../components/ui/PagedList';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useAccess } from '../hooks/useAccess';
import { useNotifications } from '../hooks/useNotifications';

export default function NotificationsScreen() {
  const { role } = useAccess();
  const query = useNotifications();
  const hasUnread = query.items.some((notification) => !notification.isRead);

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Notifications" />}
      footer={
        hasUnread ? (
          <ScreenFooter>
            <MarkAllReadButton />
          </ScreenFooter>
        ) : null
      }
    >
      <ConnectionBanner message="Reconnect to mark as read" />
      <PagedList
        query={query}
        items={query.items}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        header={<PushPrompt showsLinkWhenDismissed />}
        empty={
          <EmptyView
            title="No notifications yet"
            message={`News about ${NOTIFICATION_TOPICS[role]} will appear here.`}
          />
        }
      />
    </Screen>
  );
}
