import { router } from 'expo-router';

import { openDialer } from '../../services/contactLinks';
import { formatDuration, formatTime, formatWeekdayDate } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';
import { PushPrompt } from '../notifications/PushPrompt';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

const ACTIVE_ICON = { icon: 'checkmark', color: 'onPrimary', fill: 'primary' };
const INACTIVE_ICON = { icon: 'close', color: 'mutedText' };
const STATUS_HEADINGS = {
  booked: { title: 'You’re booked', iconProps: ACTIVE_ICON },
  arrived: { title: 'You’ve arrived', iconProps: ACTIVE_ICON },
  converted: { title: 'Your order has been opened', iconProps: ACTIVE_ICON },
  cancelled: { title: 'This visit was cancelled', iconProps: INACTIVE_ICON },
  noShow: { title: 'This visit was missed', iconProps: INACTIVE_ICON },
};

export function VisitDetails({ appointment }) {
  const { start, status, branchPhone, orderId } = appointment;
  const { title, iconProps } = STATUS_HEADINGS[status];

  return (
    <>
      <Card padding="xxl">
        <Column accessible align="center" gap="sm">
          <IconCircle size={56} {...iconProps} />
          <Typography variant="bodyStrong" color="mutedText" align="center">
            {title}
          </Typography>
          <Typography fit variant="hero">
            {formatTime(start)}
          </Typography>
          <Typography variant="subheading" align="center">
            {formatWeekdayDate(start)}
          </Typography>
        </Column>
      </Card>
      <ListCard>
        <ListRow
          icon="construct-outline"
          title={appointment.serviceNames.join(', ')}
          subtitle={formatDuration(appointment.durationMin)}
        />
        <ListRow
          icon="location-outline"
          title={appointment.branchName}
          subtitle={appointment.branchAddress}
        />
        {branchPhone ? (
          <ListRow
            icon="call-outline"
            title={formatPhone(branchPhone)}
            onPress={() => openDialer(branchPhone)}
          />
        ) : null}
        {orderId ? (
          <ListRow
            icon="disc-outline"
            title="Follow your order"
            onPress={() => router.navigate(`/my/orders/${orderId}`)}
          />
        ) : null}
      </ListCard>
      {status === 'booked' ? <PushPrompt /> : null}
    </>
  );
}
