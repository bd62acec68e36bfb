import { StyleSheet } from 'react-native';

import { useAccess } from '../../hooks/useAccess';
import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useMoney } from '../../hooks/useMoney';
import { useNow } from '../../hooks/useNow';
import { formatRelativeDay } from '../../utils/dates';
import { getDueStatus } from '../../utils/dueDates';
import { getFirstName } from '../../utils/names';
import { hasUnpaidBalance } from '../../utils/orderRules';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { DuePill } from './DuePill';

const STAGE_DATE_PREFIXES = { ready: 'ready since', issued: 'issued', cancelled: 'cancelled' };

function describeTiming({ stage, stageChangedAt, dueAt, createdAt }, now) {
  const prefix = STAGE_DATE_PREFIXES[stage];
  if (prefix) return `${prefix} ${formatRelativeDay(stageChangedAt, now)}`;
  if (dueAt) return `due ${formatRelativeDay(dueAt, now)}`;
  return `taken in ${formatRelativeDay(createdAt, now)}`;
}

export function OrderRowFooter({ order }) {
  const { branches, isAllBranches } = useCurrentBranch();
  const { isClient } = useAccess();
  const now = useNow();
  const showsBranch = isAllBranches || isClient;
  const branchName = showsBranch && branches.find(({ id }) => id === order.branchId)?.name;
  const assignee = order.technicianName ? getFirstName(order.technicianName) : 'Not assigned';
  const hasDuePill = !isClient && getDueStatus(order, now) !== null;
  const details = [branchName, !isClient && assignee, !hasDuePill && describeTiming(order, now)];

  return (
    <Row>
      <Row flex wrap>
        {hasDuePill ? <DuePill order={order} now={now} /> : null}
        <Typography variant="caption" color="mutedText" style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </Typography>
      </Row>
      {order.stage === 'cancelled' ? null : <PaymentStatus order={order} />}
    </Row>
  );
}

export function PaymentStatus({ order }) {
  const { formatAmount } = useMoney();
  const isUnpaid = hasUnpaidBalance(order);
  const isDebt = isUnpaid && order.stage === 'issued';
  return (
    <Row wrap gap="xs" align="baseline" justify="flex-end" style={styles.payment}>
      <Typography variant="bodyStrong" color={isDebt ? 'danger' : 'text'}>
        {formatAmount(isUnpaid ? order.balance : order.total)}
      </Typography>
      <Typography variant="caption" color="mutedText">
        {isUnpaid ? 'due' : 'paid'}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
  payment: { maxWidth: '60%' },
});
