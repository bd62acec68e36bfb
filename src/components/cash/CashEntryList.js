import { useAccess } from '../../hooks/useAccess';
import { useCashEntries } from '../../hooks/useCash';
import { useMoney } from '../../hooks/useMoney';
import { refetchCash } from '../../services/cashCache';
import { formatDateTime } from '../../utils/dates';
import { openPayment } from '../money/moneyNavigation';
import { openOrder } from '../orders/orderNavigation';
import { ListCard } from '../ui/ListCard';
import { PagedList } from '../ui/PagedList';
import { AmountRow } from '../money/AmountRow';

const ENTRY_KINDS = {
  payment: { label: 'Payment', icon: 'cash-outline' },
  refund: { label: 'Refund', icon: 'arrow-undo-outline' },
  void: { label: 'Voided payment', icon: 'close-circle-outline' },
  difference: { label: 'Counting difference', icon: 'calculator-outline' },
};

function renderEntry({ item }) {
  return <CashEntryRow entry={item} />;
}

/** Other props go to `PagedList`. Refreshing also reloads the sum in its header. */
export function CashEntryList({ employeeId, handoverId, ...listProps }) {
  const query = useCashEntries(employeeId, handoverId);
  return (
    <PagedList
      query={{ ...query, refetch: refetchCash }}
      items={query.items}
      renderItem={renderEntry}
      {...listProps}
    />
  );
}

function createPressHandler({ clientName, paymentId, orderId }, hasSection) {
  // clientName is null for a counting difference and for a payment outside the user's branches.
  if (clientName && hasSection('money')) return () => openPayment(paymentId);
  if (orderId && hasSection('orders')) return () => openOrder({ id: orderId });
  return undefined;
}

function CashEntryRow({ entry }) {
  const { formatAmount } = useMoney();
  const { hasSection } = useAccess();
  const { label, icon } = ENTRY_KINDS[entry.kind];
  const isPayment = entry.kind === 'payment';
  const details = [
    !isPayment && entry.clientName,
    entry.orderNumber && `#${entry.orderNumber}`,
    formatDateTime(entry.at),
    entry.note,
  ];
  return (
    <ListCard>
      <AmountRow
        icon={icon}
        title={(isPayment && entry.clientName) || label}
        subtitle={details.filter(Boolean).join(' · ')}
        amount={formatAmount(entry.amount)}
        amountProps={{ color: entry.amount < 0 ? 'danger' : 'text' }}
        onPress={createPressHandler(entry, hasSection)}
      />
    </ListCard>
  );
}
