import { useMoney } from '../../hooks/useMoney';
import { useActiveEntries } from '../../hooks/useQueueEntries';
import { sumQueuedClientPayments } from '../../services/clients/clientOverlay';
import { recordClientPayment } from '../../services/clients/clientWrites';
import { PaymentForm } from '../payments/PaymentForm';
import { Sheet } from '../ui/Sheet';

/** Offers the client's whole debt, because a payment settles older debts before this fee. */
export function FeePaymentSheet({ item, visible, onClose }) {
  const { formatAmount } = useMoney();
  const client = { id: item.clientId, name: item.clientName };
  const queuedAmount = sumQueuedClientPayments(useActiveEntries(), client.id);
  const otherDebt = item.clientBalance - item.balance;
  const otherDebtText = otherDebt > 0 ? ` and ${formatAmount(otherDebt)} of other debt` : '';

  async function savePayment(payment) {
    await recordClientPayment(client, { ...payment, branchId: item.branchId });
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Take payment"
      subtitle={`${client.name} owes ${formatAmount(item.balance)} for this set${otherDebtText}.`}
      onClose={onClose}
    >
      <PaymentForm
        dueAmount={Math.max(0, item.clientBalance - queuedAmount)}
        subject={otherDebt > 0 ? 'the debt' : 'the storage fee'}
        onSubmit={savePayment}
      />
    </Sheet>
  );
}
