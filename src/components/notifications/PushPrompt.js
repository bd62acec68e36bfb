import { useAdapters } from '../../context/AdaptersContext';
import { useAccess } from '../../hooks/useAccess';
import { reportError } from '../../services/crashReports';
import { requestPushPermission } from '../../services/notifications/pushPermission';
import { dismissPushPrompt, usePushPromptStore, usePushStore } from '../../stores/pushStore';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';
import { NOTIFICATION_TOPICS } from './notificationText';

/** Explains what pushes are for before the system asks for permission. */
export function PushPrompt({ showsLinkWhenDismissed }) {
  const { notifications, systemSettings } = useAdapters();
  const { role } = useAccess();
  const permission = usePushStore((state) => state.permission);
  const isDismissed = usePushPromptStore((state) => state.isDismissed);
  if (!permission || permission === 'granted') return null;
  if (isDismissed && !showsLinkWhenDismissed) return null;

  const isDenied = permission === 'denied';
  const action = isDenied
    ? { label: 'Open settings', onPress: systemSettings.openSettings }
    : { label: 'Turn on', onPress: () => requestPushPermission(notifications).catch(reportError) };

  if (isDismissed) {
    return (
      <TextButton
        icon="notifications-outline"
        label="Turn on notifications"
        onPress={action.onPress}
      />
    );
  }
  return (
    <Card gap="md">
      <Row gap="md">
        <IconCircle
          icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
          size={40}
          color="accent"
          fill="primaryTint"
        />
        <Column flex gap="xxs">
          <Typography variant="bodyStrong">
            {isDenied ? 'Notifications are off' : 'Get notified'}
          </Typography>
          <Typography variant="caption" color="mutedText">
            Allow notifications to hear about {NOTIFICATION_TOPICS[role]} while the app is closed.
          </Typography>
        </Column>
      </Row>
      <Row>
        <ActionButton compact variant="secondary" label="Not now" onPress={dismissPushPrompt} />
        <ActionButton compact flex {...action} />
      </Row>
    </Card>
  );
}
