import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { useMoney } from '../../hooks/useMoney';
import { formatDate } from '../../utils/dates';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

const ENTRY_KINDS = {
  orderIssued: { title: 'Order issued', icon: 'disc-outline' },
  orderCancelled: { title: 'Order cancelled', icon: 'close-circle-outline' },
  storageFee: { title: 'Storage fee', icon: 'cube-outline' },
  payment: { title: 'Payment', icon: 'cash-outline' },
  refund: { title: 'Refund', icon: 'arrow-undo-outline' },
  void: { title: 'Payment voided', icon: 'ban-outline' },
  prepaymentUsed: { title: 'Prepayment used', icon: 'wallet-outline' },
};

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
      <ListRow
        accessible
        {...ENTRY_KINDS[kind]}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={onPress}
        trailing={
          <Column gap="xxs" align="flex-end">
            <Typography variant="bodyStrong" color={amount < 0 ? 'success' : 'text'}>
              {`${amount < 0 ? '−' : '+'}${formatAmount(Math.abs(amount))}`}
            </Typography>
            <Typography variant="caption" color="mutedText">
              {describeRunningBalance(balance, formatAmount)}
            </Typography>
          </Column>
        }
      />
    </ListCard>
  );
}
