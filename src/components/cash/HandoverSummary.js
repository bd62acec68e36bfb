import { useMoney } from '../../hooks/useMoney';
import { formatDateTime } from '../../utils/dates';
import { BreakdownRow } from '../ui/BreakdownRow';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { MoneyCard } from '../ui/MoneyCard';
import { Typography } from '../ui/Typography';
import { describeDifference } from './cashText';
import { HandoverStatusPill } from './HandoverStatusPill';

export function HandoverSummary({ handover }) {
  const { formatAmount } = useMoney();
  return (
    <>
      <MoneyCard
        label={`From ${handover.employeeName}`}
        amount={formatAmount(handover.amount)}
        caption={formatDateTime(handover.at)}
        right={<HandoverStatusPill status={handover.status} />}
      />
      {handover.status === 'pending' ? null : <DecisionCard handover={handover} />}
    </>
  );
}

function DecisionCard({ handover }) {
  const { formatAmount } = useMoney();
  const isConfirmed = handover.status === 'confirmed';
  const difference = describeDifference(handover, formatAmount);
  return (
    <Card>
      <Column accessible gap="xxs">
        <Typography variant="bodyStrong">
          {isConfirmed ? 'Confirmed' : 'Rejected'} by {handover.decidedByName}
        </Typography>
        <Typography variant="caption" color="mutedText">
          {formatDateTime(handover.decidedAt)}
        </Typography>
      </Column>
      {isConfirmed ? (
        <BreakdownRow label="Counted" amount={formatAmount(handover.countedAmount)} />
      ) : null}
      {difference ? <BreakdownRow label="Difference" amount={difference} color="danger" /> : null}
      {handover.note ? <Typography>{handover.note}</Typography> : null}
    </Card>
  );
}
