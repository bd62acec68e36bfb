import { useMoney } from '../../hooks/useMoney';
import { formatDate } from '../../utils/dates';
import { BreakdownRow } from '../ui/BreakdownRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

export function FeeBreakdown({ item, totalLabel }) {
  const { formatAmount } = useMoney();
  return (
    <Card>
      <BreakdownRow label="Checked in" amount={formatDate(item.checkedIn)} />
      {item.releasedAt ? (
        <BreakdownRow label="Released on" amount={formatDate(item.releasedAt)} />
      ) : null}
      <BreakdownRow
        label="Started months"
        amount={`${item.monthCount} × ${formatAmount(item.monthlyFee)}`}
      />
      <Divider />
      <BreakdownRow emphasized label={totalLabel} amount={formatAmount(item.fee)} />
      {item.paid > 0 ? <BreakdownRow label="Paid" amount={formatAmount(item.paid)} /> : null}
      {item.balance > 0 ? (
        <BreakdownRow label="Left to pay" color="danger" amount={formatAmount(item.balance)} />
      ) : null}
    </Card>
  );
}
