import { useMoney } from '../../hooks/useMoney';
import { useOrderPermissions } from '../../hooks/useOrderPermissions';
import { convertPointsToAmount } from '../../utils/orderRules';
import { BreakdownRow } from '../ui/BreakdownRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SectionHeader } from '../ui/SectionHeader';
import { openOrderEditor } from './navigation';

export function ServicesSection({ order }) {
  const { currencyDigits, formatAmount } = useMoney();
  const { canEdit } = useOrderPermissions(order);
  const pointsAmount = convertPointsToAmount(order.pointsUsed, currencyDigits);

  return (
    <Card>
      <SectionHeader
        title="Services"
        actionLabel="Edit"
        onAction={canEdit ? () => openOrderEditor(order) : undefined}
      />
      {order.lines.map(({ name, qty, price }, index) => (
        <BreakdownRow
          key={index}
          label={`${name} · ${qty}\u00a0×\u00a0${formatAmount(price)}`}
          amount={formatAmount(qty * price)}
        />
      ))}
      {order.discount > 0 ? (
        <BreakdownRow label="Discount" amount={`−${formatAmount(order.discount)}`} />
      ) : null}
      {pointsAmount > 0 ? (
        <BreakdownRow label="Loyalty points" amount={`−${formatAmount(pointsAmount)}`} />
      ) : null}
      <Divider />
      <BreakdownRow
        emphasized
        testID="order-total"
        label="Total"
        amount={formatAmount(order.total)}
      />
      <BreakdownRow testID="order-paid" label="Paid" amount={formatAmount(order.paid)} />
    </Card>
  );
}
