import { APPOINTMENT_STATUSES } from '../../constants/appointmentStatuses';
import { formatDuration, formatTime } from '../../utils/dates';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';
import { Typography } from '../ui/Typography';
import { formatDay, formatWorkstation } from './appointmentText';

export function AppointmentSummary({ appointment }) {
  const { start, end, status, durationMin, workstation } = appointment;
  return (
    <Card gap="xs">
      <Row>
        <Typography flex variant="bodyStrong" color="accent">
          {formatDay(start)}
        </Typography>
        <StatusPill {...APPOINTMENT_STATUSES[status]} />
      </Row>
      <Typography variant="title">
        {formatTime(start)}–{formatTime(end)}
      </Typography>
      <Typography color="mutedText">
        {formatWorkstation(workstation)} · {formatDuration(durationMin)}
      </Typography>
    </Card>
  );
}
