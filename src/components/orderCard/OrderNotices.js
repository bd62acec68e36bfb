import { useMoney } from '../../hooks/useMoney';
import { describePayment } from '../payments/paymentText';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { Banner } from '../ui/Banner';

export function OrderNotices({ order }) {
  const { formatAmount } = useMoney();
  const flaggedPaymentsText = order.payments
    .filter((payment) => payment.hasConflict)
    .map((payment) => describePayment(payment, formatAmount))
    .join(', ');

  return (
    <>
      <ConnectionBanner />
      {flaggedPaymentsText ? (
        <Banner
          tone="danger"
          icon="flag-outline"
          title="Payments to check"
          message={flaggedPaymentsText}
        />
      ) : null}
    </>
  );
}
