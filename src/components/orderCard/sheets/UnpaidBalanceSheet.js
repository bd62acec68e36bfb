import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useMoney } from '../../../hooks/useMoney';
import { useOrderPermissions } from '../../../hooks/useOrderPermissions';
import { changeStage } from '../../../services/orders/orderWrites';
import { showToast } from '../../../stores/toastStore';
import { calculateUsablePrepayment } from '../../../utils/refunds';
import { FormError } from '../../forms/FormError';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { Sheet } from '../../ui/Sheet';

function describeOptions({ canIssueWithDebt, canRecordPayment }) {
  if (canIssueWithDebt) return 'Take the payment now, or issue the order and record it as debt.';
  if (canRecordPayment) return 'Take the payment before handing over the wheels.';
  return 'Ask a manager to take the payment before handing over the wheels.';
}

export function UnpaidBalanceSheet({ order, onClose, onOpenSheet }) {
  const { formatAmount } = useMoney();
  const permissions = useOrderPermissions(order);
  const { canIssueWithDebt, canRecordPayment, canUsePrepayment } = permissions;
  const balanceText = formatAmount(order.balance);
  const prepaidAmount = calculateUsablePrepayment(order);
  const form = useForm();

  const issueWithDebt = useFormSubmit(form, async () => {
    await changeStage(order, 'issued', { allowDebt: true });
    showToast('Order issued');
    onClose();
  });

  return (
    <Sheet
      visible
      title="Unpaid balance"
      subtitle={`${order.clientName} has ${balanceText} left to pay. ${describeOptions(permissions)}`}
      onClose={onClose}
    >
      {canIssueWithDebt && prepaidAmount > 0 ? (
        <Banner
          tone="info"
          title={`The client’s prepayment would settle ${formatAmount(prepaidAmount)} of the debt at once`}
        />
      ) : null}
      <FormError control={form.control} />
      <Column gap="sm">
        {canUsePrepayment ? (
          <ActionButton
            label={`Use ${formatAmount(prepaidAmount)} prepayment`}
            onPress={() => onOpenSheet('pickupPrepayment')}
          />
        ) : null}
        {canRecordPayment ? (
          <ActionButton
            label={`Take ${balanceText} payment`}
            variant={canUsePrepayment ? 'secondary' : 'primary'}
            onPress={() => onOpenSheet('pickupPayment')}
          />
        ) : null}
        {canIssueWithDebt ? (
          <ActionButton label="Issue with debt" variant="danger" onPress={issueWithDebt} />
        ) : null}
        <ActionButton label="Not now" variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
