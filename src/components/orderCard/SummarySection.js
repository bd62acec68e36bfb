import { useNow } from '../../hooks/useNow';
import { useOrderPermissions } from '../../hooks/useOrderPermissions';
import { formatRelativeDateTime } from '../../utils/dates';
import { getDueStatus } from '../../utils/dueDates';
import { DuePill } from '../orders/DuePill';
import { OrderProgress } from '../orders/OrderProgress';
import { describeWheels } from '../orders/orderText';
import { StagePill } from '../orders/StagePill';
import { Card } from '../ui/Card';
import { PlateTag } from '../ui/PlateTag';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';

// In these stages the work has ended, so the time of the stage replaces the due date.
const STAGE_TIME_LABELS = { ready: 'Ready since', issued: 'Issued', cancelled: 'Cancelled' };

function describeTiming({ stage, stageChangedAt, dueAt }, now) {
  const stageTimeLabel = STAGE_TIME_LABELS[stage];
  if (stageTimeLabel) return `${stageTimeLabel} ${formatRelativeDateTime(stageChangedAt, now)}`;
  return dueAt ? `Due ${formatRelativeDateTime(dueAt, now)}` : 'No due date';
}

export function SummarySection({ order, onOpenSheet }) {
  const { canEdit } = useOrderPermissions(order);
  const technicianName = order.technicianName ?? 'Not assigned';
  const now = useNow();

  return (
    <Card gap="md" testID="order-summary">
      <Row>
        <Typography flex variant="heading" numberOfLines={2}>
          {order.clientName}
        </Typography>
        <StagePill stage={order.stage} />
      </Row>
      <WheelsRow order={order} />
      <OrderProgress stage={order.stage} />
      <Row wrap justify="space-between">
        {canEdit ? (
          <TextButton
            inline
            label={technicianName}
            accessibilityLabel={`Technician: ${technicianName}`}
            trailingIcon="chevron-down"
            color="mutedText"
            onPress={() => onOpenSheet('assign')}
          />
        ) : (
          <Typography variant="caption" color="mutedText">
            {technicianName}
          </Typography>
        )}
        {getDueStatus(order, now) ? (
          <DuePill order={order} now={now} />
        ) : (
          <Typography variant="caption" color="mutedText">
            {describeTiming(order, now)}
          </Typography>
        )}
      </Row>
    </Card>
  );
}

export function WheelsRow({ order }) {
  return (
    <Row>
      {order.vehiclePlate ? <PlateTag plate={order.vehiclePlate} /> : null}
      <Typography flex variant="caption" color="mutedText">
        {[describeWheels(order), order.finish].filter(Boolean).join(' · ')}
      </Typography>
    </Row>
  );
}
