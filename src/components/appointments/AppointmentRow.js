import { StyleSheet } from 'react-native';

import { APPOINTMENT_STATUSES } from '../../constants/appointmentStatuses';
import { formatTime } from '../../utils/dates';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { Typography } from '../ui/Typography';
import { openAppointment } from './appointmentNavigation';
import { formatWorkstation } from './appointmentText';

export function AppointmentRow({ appointment }) {
  const { clientName, serviceNames, workstation, start, status, orderNumber } = appointment;
  const { label, tone } = APPOINTMENT_STATUSES[status];
  const statusLabel = orderNumber ? `#${orderNumber}` : label;
  const workstationLabel = formatWorkstation(workstation).replace(' ', '\u00a0');
  return (
    <ListRow
      title={clientName}
      subtitle={`${serviceNames.join(', ')} · ${workstationLabel}`}
      leading={
        <Typography variant="bodyStrong" style={styles.time}>
          {formatTime(start)}
        </Typography>
      }
      trailing={status === 'booked' ? null : <StatusPill tone={tone} label={statusLabel} />}
      onPress={() => openAppointment(appointment)}
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
