import { useMoney } from '../../hooks/useMoney';
import { PendingPill } from '../orders/PendingPill';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';

export function ClientPills({ client: { balance, isPending } }) {
  const { formatAmount } = useMoney();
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
