import { useMoney } from '../../../hooks/useMoney';
import { changeStage } from '../../../services/orders/orderWrites';
import { showToast } from '../../../stores/toastStore';
import { hasUnpaidBalance } from '../../../utils/orderRules';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { UnpaidBalanceSheet } from './UnpaidBalanceSheet';

export function IssueSheet({ order, onClose, onOpenSheet }) {
  const { formatAmount } = useMoney();

  async function issueOrder() {
    await changeStage(order, 'issued');
    showToast('Order issued');
  }

  if (hasUnpaidBalance(order)) {
    return <UnpaidBalanceSheet order={order} onClose={onClose} onOpenSheet={onOpenSheet} />;
  }

  const paymentSummary =
    order.balance < 0
      ? `The extra ${formatAmount(-order.balance)} moves to the client’s balance.`
      : 'It is paid in full.';

  return (
    <ConfirmSheet
      visible
      title={`Issue to ${order.clientName}?`}
      message={`${paymentSummary} An issued order can’t be changed.`}
      confirmLabel="Issue order"
      cancelLabel="Not now"
      onConfirm={issueOrder}
      onClose={onClose}
    />
  );
}
