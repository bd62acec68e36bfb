import { calculateRefundableAmount } from '../../../utils/refunds';
import { RefundForm } from '../../payments/RefundForm';
import { ActionButton } from '../../ui/ActionButton';
import { Sheet } from '../../ui/Sheet';

export function RefundSheet({ order, onClose }) {
  const method = order.payments.at(-1)?.method ?? 'cash';

  return (
    <Sheet visible title={`Refund ${order.clientName}?`} onClose={onClose}>
      <RefundForm
        target={{ branchId: order.branchId, clientId: order.clientId, orderId: order.id }}
        maxAmount={calculateRefundableAmount(order)}
        defaultValues={{ method, reason: 'Order cancelled' }}
        onRefunded={onClose}
      />
      <ActionButton label="Keep as prepayment" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
