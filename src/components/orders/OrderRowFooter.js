import { StyleSheet } from 'react-native';

import { useAccess } from '../../hooks/useAccess';
import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useMoney } from '../../hooks/useMoney';
import { formatRelativeDay } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { hasUnpaidBalance } from '../../utils/orderRules';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { describeDueDate } from './orderText';

const STAGE_DATE_PREFIXES = { ready: 'ready since', issued: 'issued', cancelled: 'cancelled' };

function describeTiming({ stage, stageChangedAt, dueAt, createdAt }) {
  const prefix = STAGE_DATE_PREFIXES[stage];
  if (prefix) return { text: `${prefix} ${formatRelativeDay(stageChangedAt)}`, isLate: false };
  if (dueAt) return describeDueDate(dueAt);
  return { text: `taken in ${formatRelativeDay(createdAt)}`, isLate: false };
}

export function OrderRowFooter({ order }) {
  const { branches, isAllBranches } = useCurrentBranch();
  const { isClient } = useAccess();
  const showsBranch = isAllBranches || isClient;
  const branchName = showsBranch && branches.find(({ id }) => id === order.branchId)?.name;
  const assignee = order.technicianName ? getFirstName(order.technicianName) : 'Not assigned';
  const timing = describeTiming(order);

  return (
    <Row>
      <Typography flex variant="caption" color="mutedText">
        {[branchName, !isClient && assignee].filter(Boolean).join(' · ')}
        {' · '}
        {timing.isLate ? (
          <Typography variant="captionStrong" color="danger">
            {timing.text}
          </Typography>
        ) : (
          timing.text
        )}
      </Typography>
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
  payment: { maxWidth: '60%' },
});
