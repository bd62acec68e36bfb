import { useAccess } from '../../hooks/useAccess';
import { useMoney } from '../../hooks/useMoney';
import { formatDate, formatMonth } from '../../utils/dates';
import { openOrder } from '../orders/orderNavigation';
import { ListCard } from '../ui/ListCard';
import { AmountRow } from '../money/AmountRow';

function describeIssue({ issuedAt, isCarriedOver }) {
  const issueText = `Issued ${formatDate(issuedAt)}`;
  if (!isCarriedOver) return issueText;
  return `${issueText} · Carried over: ${formatMonth(issuedAt)} was already paid`;
}

export function SalaryOrderRow({ order }) {
  const { formatAmount } = useMoney();
  const { hasSection } = useAccess();
  return (
    <ListCard>
      <AmountRow
        title={[`#${order.number}`, order.clientName].filter(Boolean).join(' · ')}
        subtitle={describeIssue(order)}
        amount={formatAmount(order.total)}
        onPress={hasSection('orders') ? () => openOrder(order) : undefined}
      />
    </ListCard>
  );
}
