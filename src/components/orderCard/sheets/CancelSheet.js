import { useMoney } from '../../../hooks/useMoney';
import { changeStage } from '../../../services/orders/orderWrites';
import { showToast } from '../../../stores/toastStore';
import { formatCount } from '../../../utils/plural';
import { calculateRefundableAmount } from '../../../utils/refunds';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

export function CancelSheet({ order, onClose, onOpenSheet }) {
  const { formatAmount } = useMoney();
  const consequences = [
    order.paid > 0 && `The ${formatAmount(order.paid)} paid moves to the client’s balance.`,
    order.pointsUsed > 0 && `The client gets ${formatCount(order.pointsUsed, 'point')} back.`,
    'This can’t be undone.',
  ].filter(Boolean);

  async function cancelOrder() {
    const savedOrder = await changeStage(order, 'cancelled');
    showToast('Order cancelled');
    if (savedOrder && calculateRefundableAmount(savedOrder) > 0) onOpenSheet('refund');
  }

  return (
    <ConfirmSheet
      visible
      variant="danger"
      title="Cancel this order?"
      message={consequences.join(' ')}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep order"
      onConfirm={cancelOrder}
      onClose={onClose}
    >
      {order.paid > 0 ? <ConnectionBanner message="You can refund once you’re online" /> : null}
    </ConfirmSheet>
  );
}
