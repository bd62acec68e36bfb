import { useAccess } from '../../hooks/useAccess';
import { useMoney } from '../../hooks/useMoney';
import { useOrderPermissions } from '../../hooks/useOrderPermissions';
import { formatPhone } from '../../utils/phone';
import { formatCount } from '../../utils/plural';
import { openClient } from '../clients/clientNavigation';
import { PendingFiguresNotice } from '../sync/PendingFiguresNotice';
import { BreakdownRow } from '../ui/BreakdownRow';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Typography } from '../ui/Typography';

export function ClientSection({ order }) {
  const { canViewClientBalance, canViewPoints } = useOrderPermissions(order);
  const { hasSection } = useAccess();
  const { client, pointsEarned } = order;

  return (
    <Card testID="order-client">
      <SectionHeader
        title="Client"
        actionLabel="Open profile"
        onAction={hasSection('clients') ? () => openClient(client) : undefined}
      />
      <Typography selectable>{formatPhone(client.phone) || client.email}</Typography>
      {canViewClientBalance ? <ClientBalanceRow balance={client.balance} /> : null}
      {canViewPoints ? (
        <BreakdownRow label="Loyalty balance" amount={formatCount(client.loyaltyPoints, 'point')} />
      ) : null}
      {canViewPoints && pointsEarned > 0 ? (
        <BreakdownRow
          label="Earned on this order"
          amount={`+${formatCount(pointsEarned, 'point')}`}
          color="success"
        />
      ) : null}
      {canViewClientBalance || canViewPoints ? <PendingFiguresNotice clientId={client.id} /> : null}
    </Card>
  );
}

function ClientBalanceRow({ balance }) {
  const { formatAmount } = useMoney();
  if (balance === 0) return null;
  if (balance > 0)
    return <BreakdownRow label="Owes" amount={formatAmount(balance)} color="danger" />;
  return <BreakdownRow label="Prepayment" amount={formatAmount(-balance)} color="success" />;
}
