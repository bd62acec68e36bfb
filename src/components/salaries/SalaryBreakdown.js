import { useMoney } from '../../hooks/useMoney';
import { formatPercentInput } from '../../utils/fieldSchemas';
import { formatCount } from '../../utils/plural';
import { BreakdownRow } from '../ui/BreakdownRow';
import { Column } from '../ui/Column';

export function SalaryBreakdown({ period }) {
  const { formatAmount } = useMoney();
  const rate = formatPercentInput(period.pieceRatePct);
  const orderCount = formatCount(period.orderCount, 'order');
  const deductionSign = period.deduction > 0 ? '−' : '';

  return (
    <Column gap="sm">
      <BreakdownRow label="Base pay" amount={formatAmount(period.base)} />
      <BreakdownRow
        label={period.pieceRatePct > 0 ? `Piece rate · ${rate}% of ${orderCount}` : 'Piece rate'}
        amount={formatAmount(period.piece)}
      />
      <BreakdownRow label="Bonuses" amount={formatAmount(period.bonus)} />
      <BreakdownRow label="Deductions" amount={deductionSign + formatAmount(period.deduction)} />
    </Column>
  );
}
