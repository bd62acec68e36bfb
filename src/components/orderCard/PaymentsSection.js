import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { useAccess } from '../../hooks/useAccess';
import { useSession } from '../../hooks/useSession';
import { formatDateTime } from '../../utils/dates';
import { openPayment } from '../money/moneyNavigation';
import { PaymentRow } from '../payments/PaymentRow';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';

export function PaymentsSection({ order }) {
  const { isClient, isManager, hasSection } = useAccess();
  const userId = useSession().user?.id;
  const canViewPayments = isClient || hasSection('money');
  if (!canViewPayments || order.payments.length === 0) return null;

  return (
    <>
      <SectionHeader title="Payments" />
      <ListCard>
        {order.payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            title={PAYMENT_METHODS[payment.method].label}
            subtitle={formatDateTime(payment.at)}
            onPress={
              isManager || payment.receivedBy === userId ? () => openPayment(payment.id) : undefined
            }
          />
        ))}
      </ListCard>
    </>
  );
}
