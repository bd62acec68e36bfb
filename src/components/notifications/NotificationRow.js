import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { openNotification } from '../../services/notifications/openNotification';
import { radius } from '../../theme';
import { formatRelativeDateTime } from '../../utils/dates';
import { capitalizeFirstLetter } from '../../utils/text';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

const KIND_ICONS = {
  orderReady: { icon: 'checkmark-done-outline', tone: 'success' },
  orderAssigned: { icon: 'construct-outline', tone: 'info' },
  bookingCreated: { icon: 'calendar-outline', tone: 'info' },
  bookingMoved: { icon: 'swap-horizontal-outline', tone: 'violet' },
  bookingCancelled: { icon: 'close-circle-outline', tone: 'danger' },
  bookingReminder: { icon: 'alarm-outline', tone: 'warning' },
  handoverPending: { icon: 'cash-outline', tone: 'warning' },
  handoverRejected: { icon: 'cash-outline', tone: 'danger' },
  handoverDifference: { icon: 'cash-outline', tone: 'danger' },
  paymentConflict: { icon: 'flag-outline', tone: 'danger' },
};

export function NotificationRow({ notification }) {
  const colors = useThemeColors();
  const { kind, title, body, isRead, createdAt } = notification;
  const timeText = capitalizeFirstLetter(formatRelativeDateTime(createdAt));

  return (
    <Card
      accessibilityLabel={`${isRead ? '' : 'Unread: '}${title}, ${body}, ${timeText}`}
      onPress={() => openNotification(notification)}
    >
      <Row gap="md" align="flex-start">
        <IconCircle icon="notifications-outline" size={40} {...KIND_ICONS[kind]} />
        <Column flex gap="xxs">
          <Typography variant={isRead ? 'body' : 'bodyStrong'}>{title}</Typography>
          <Typography variant="caption" color={isRead ? 'mutedText' : 'text'}>
            {body}
          </Typography>
          <Typography variant="caption" color="mutedText">
            {timeText}
          </Typography>
        </Column>
        <View style={[styles.dot, !isRead && { backgroundColor: colors.accent }]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: radius.round },
});
