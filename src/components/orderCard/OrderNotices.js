import { useMoney } from '../../hooks/useMoney';
import { useOrderPermissions } from '../../hooks/useOrderPermissions';
import { UnsafeWheelsBanner } from '../damage/UnsafeWheelsBanner';
import { openPayment } from '../money/moneyNavigation';
import { describePayment } from '../payments/paymentText';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { Banner } from '../ui/Banner';

export function OrderNotices({ order, onOpenSheet }) {
  const { formatAmount } = useMoney();
  const { canResolveConflict, canUsePrepayment } = useOrderPermissions(order);
  const flaggedPayments = order.payments.filter((payment) => payment.hasConflict);
  const flaggedPaymentsText = flaggedPayments
    .map((payment) => describePayment(payment, formatAmount))
    .join(', ');

  return (
    <>
      <ConnectionBanner />
      <UnsafeWheelsBanner order={order} />
      {flaggedPaymentsText ? (
        <Banner
          tone="danger"
          icon="flag-outline"
          title="Payments to check"
          message={flaggedPaymentsText}
          actionLabel="Review"
          onAction={canResolveConflict ? () => openPayment(flaggedPayments.at(-1).id) : undefined}
        />
      ) : null}
      {canUsePrepayment ? (
        <Banner
          tone="info"
          icon="wallet-outline"
          title={`${formatAmount(-order.client.balance)} prepaid`}
          actionLabel="Use prepayment"
          onAction={() => onOpenSheet('prepayment')}
        />
      ) : null}
    </>
  );
}
