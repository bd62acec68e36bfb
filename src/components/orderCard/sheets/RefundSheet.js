import { calculateRefundableAmount } from '../../../utils/refunds';
import { RefundForm } from '../../payments/RefundForm';
import { ActionButton } from '../../ui/ActionButton';
import { Sheet } from '../../ui/Sheet';

function OrderRefundForm({ order, reason = '', ...formProps }) {
  return (
    <RefundForm
      target={{ branchId: order.branchId, clientId: order.clientId, orderId: order.id }}
      defaultValues={{ method: order.payments.at(-1)?.method ?? 'cash', reason }}
      {...formProps}
    />
  );
}

export function RefundSheet({ order, onClose }) {
  return (
    <Sheet visible title={`Refund ${order.clientName}?`} onClose={onClose}>
      <OrderRefundForm
        order={order}
        maxAmount={calculateRefundableAmount(order)}
        reason="Order cancelled"
        onRefunded={onClose}
      />
      <ActionButton label="Keep as prepayment" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

export function DepositRefundSheet({ order, onClose }) {
  return (
    <Sheet visible title="Refund the deposit" subtitle={order.clientName} onClose={onClose}>
      <OrderRefundForm order={order} maxAmount={order.paid} onRefunded={onClose} />
    </Sheet>
  );
}
