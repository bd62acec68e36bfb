import { useMoney } from '../../hooks/useMoney';
import { useHasPendingFigures } from '../../hooks/useQueueEntries';
import { PendingPill } from '../orders/PendingPill';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';

export function ClientPills({ client }) {
  const { formatAmount } = useMoney();
  const hasPendingFigures = useHasPendingFigures(client.id);
  const balance = hasPendingFigures ? null : client.balance;
  const isPending = client.isPending || hasPendingFigures;
  if (!balance && !isPending) return null;

  return (
    <Row wrap gap="xs">
      {balance > 0 ? <StatusPill tone="danger" label={`Owes ${formatAmount(balance)}`} /> : null}
      {balance < 0 ? (
        <StatusPill tone="success" label={`Prepaid ${formatAmount(-balance)}`} />
      ) : null}
      {isPending ? <PendingPill /> : null}
    </Row>
  );
}
