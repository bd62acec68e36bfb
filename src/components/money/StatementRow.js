import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { useMoney } from '../../hooks/useMoney';
import { formatDate } from '../../utils/dates';
import { ListCard } from '../ui/ListCard';
import { Typography } from '../ui/Typography';
import { AmountRow } from './AmountRow';

const ENTRY_KINDS = {
  orderIssued: { title: 'Order issued', icon: 'disc-outline' },
  orderCancelled: { title: 'Order cancelled', icon: 'close-circle-outline' },
  storageFee: { title: 'Storage fee', icon: 'cube-outline' },
  payment: { title: 'Payment', icon: 'cash-outline' },
  refund: { title: 'Refund', icon: 'arrow-undo-outline' },
  void: { title: 'Payment voided', icon: 'ban-outline' },
  prepaymentUsed: { title: 'Prepayment used', icon: 'wallet-outline' },
};

function getEntryTitle({ kind, amount }) {
  return kind === 'orderIssued' && amount < 0 ? 'Order overpaid' : ENTRY_KINDS[kind].title;
}

function describeRunningBalance(balance, formatAmount) {
  if (balance === 0) return 'Settled';
  return `${balance > 0 ? 'Owes' : 'Prepaid'} ${formatAmount(Math.abs(balance))}`;
}

/** @param {{entry: import('../../services/api/schema').StatementEntry, onPress?: () => void}} props */
export function StatementRow({ entry, onPress }) {
  const { formatAmount } = useMoney();
  const { kind, amount, balance, orderNumber, method, at } = entry;
  const details = [
    orderNumber && `#${orderNumber}`,
    PAYMENT_METHODS[method]?.label,
    formatDate(at),
  ];

  return (
    <ListCard>
      <AmountRow
        accessible
        icon={ENTRY_KINDS[kind].icon}
        title={getEntryTitle(entry)}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={onPress}
        amount={`${amount < 0 ? '−' : '+'}${formatAmount(Math.abs(amount))}`}
        amountProps={{ variant: 'bodyStrong', color: amount < 0 ? 'success' : 'text' }}
      >
        <Typography variant="caption" color="mutedText">
          {describeRunningBalance(balance, formatAmount)}
        </Typography>
      </AmountRow>
    </ListCard>
  );
}
