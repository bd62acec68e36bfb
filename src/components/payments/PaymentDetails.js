import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { useAccess } from '../../hooks/useAccess';
import { useMoney } from '../../hooks/useMoney';
import { useSession } from '../../hooks/useSession';
import { formatDateTime } from '../../utils/dates';
import { openStatement } from '../money/moneyNavigation';
import { openOrder } from '../orders/orderNavigation';
import { Banner } from '../ui/Banner';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { MoneyCard } from '../ui/MoneyCard';
import { StatusPill } from '../ui/StatusPill';
import { describeConflict, formatPaymentAmount, getPaymentStatus } from './paymentText';

/** @param {{payment: import('../../services/api/schema').PaymentDetails}} props */
export function PaymentDetails({ payment }) {
  const { isManager, hasSection } = useAccess();
  const { formatAmount } = useMoney();
  const branch = useSession().branches.find(({ id }) => id === payment.branchId);
  const status = getPaymentStatus(payment);

  return (
    <>
      <MoneyCard
        label={PAYMENT_METHODS[payment.method].label}
        amount={formatPaymentAmount(payment, formatAmount)}
        caption={formatDateTime(payment.at)}
        right={status ? <StatusPill {...status} /> : null}
      />
      {payment.hasConflict ? (
        <Banner
          tone="danger"
          icon="flag-outline"
          title="Needs checking"
          message={describeConflict(payment)}
        />
      ) : null}
      <ListCard>
        <ListRow
          leading={<InitialsAvatar name={payment.clientName} size={40} />}
          title={payment.clientName}
          subtitle={isManager ? 'Statement' : 'Client'}
          onPress={isManager ? () => openStatement(payment.clientId) : undefined}
        />
        {payment.orderId ? (
          <ListRow
            icon="disc-outline"
            title={`Order #${payment.orderNumber}`}
            onPress={hasSection('orders') ? () => openOrder({ id: payment.orderId }) : undefined}
          />
        ) : null}
      </ListCard>
      <ListCard>
        <ListRow
          title={payment.kind === 'refund' ? 'Refunded by' : 'Received by'}
          value={payment.receivedByName}
        />
        {branch ? <ListRow title="Branch" value={branch.name} /> : null}
        {payment.handoverId ? <ListRow title="Cash" value="Handed over" /> : null}
        {payment.voidedAt ? (
          <ListRow title="Voided on" value={formatDateTime(payment.voidedAt)} />
        ) : null}
        {payment.reason ? <ListRow title="Reason" subtitle={payment.reason} /> : null}
      </ListCard>
    </>
  );
}
