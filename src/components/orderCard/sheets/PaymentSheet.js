import { recordPayment } from '../../../services/orders/orderWrites';
import { formatOrderNumber } from '../../orders/orderText';
import { PaymentForm } from '../../payments/PaymentForm';
import { Sheet } from '../../ui/Sheet';

export function PaymentSheet({ order, onClose, onRecorded = onClose }) {
  const subject = order.number === null ? 'this order' : `order ${formatOrderNumber(order)}`;

  async function savePayment(payment) {
    await recordPayment(order, payment);
    onRecorded();
  }

  return (
    <Sheet visible title="Record a payment" onClose={onClose}>
      <PaymentForm dueAmount={order.balance} subject={subject} onSubmit={savePayment} />
    </Sheet>
  );
}

/** Takes the payment that blocked issuing, then returns to issuing. */
export function PickupPaymentSheet({ order, onClose, onOpenSheet }) {
  return <PaymentSheet order={order} onClose={onClose} onRecorded={() => onOpenSheet('issue')} />;
}
