import { useMoney } from '../../hooks/useMoney';
import { MoneyCard } from '../ui/MoneyCard';

function describeBalance(balance) {
  if (balance > 0) return { label: 'Owes', caption: 'Open orders are not included' };
  if (balance < 0) return { label: 'Prepayment', caption: 'Available for the next order' };
  return { label: 'Balance', caption: 'No debt. Open orders are not included' };
}

export function BalanceSection({ balance, action }) {
  const { formatAmount } = useMoney();
  return (
    <MoneyCard
      {...describeBalance(balance)}
      amount={formatAmount(Math.abs(balance))}
      right={action}
    />
  );
}
