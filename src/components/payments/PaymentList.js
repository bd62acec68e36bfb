import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { usePayments } from '../../hooks/useMoneyReports';
import { refetchMoney } from '../../services/moneyCache';
import { formatDateTime } from '../../utils/dates';
import { openPayment } from '../money/moneyNavigation';
import { EmptyView } from '../ui/EmptyView';
import { ListCard } from '../ui/ListCard';
import { PagedList } from '../ui/PagedList';
import { PaymentRow } from './PaymentRow';

function renderPayment({ item: payment }) {
  const orderLabel = payment.orderNumber ? `#${payment.orderNumber}` : 'No order';
  const methodLabel = PAYMENT_METHODS[payment.method].label;
  return (
    <ListCard>
      <PaymentRow
        payment={payment}
        title={payment.clientName}
        subtitle={`${orderLabel} · ${methodLabel}\n${formatDateTime(payment.at)}`}
        onPress={() => openPayment(payment.id)}
      />
    </ListCard>
  );
}

/** Other props go to `PagedList`. */
export function PaymentList({ filters, ...listProps }) {
  const query = usePayments(filters);
  return (
    <PagedList
      query={{ ...query, refetch: refetchMoney }}
      items={query.items}
      renderItem={renderPayment}
      empty={
        <EmptyView
          icon="receipt-outline"
          title="No payments"
          message="Choose another period, or take a payment from an order."
        />
      }
      {...listProps}
    />
  );
}
