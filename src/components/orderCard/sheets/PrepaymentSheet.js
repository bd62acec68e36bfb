import { notifyManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMoney } from '../../../hooks/useMoney';
import { postPrepaymentUse } from '../../../services/api/payments';
import { invalidateOrders, storeOrder } from '../../../services/orders/orderCache';
import { showToast } from '../../../stores/toastStore';
import { calculateUsablePrepayment } from '../../../utils/refunds';
import { FormError } from '../../forms/FormError';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { ActionButton } from '../../ui/ActionButton';
import { BreakdownRow } from '../../ui/BreakdownRow';
import { Column } from '../../ui/Column';
import { Sheet } from '../../ui/Sheet';

export function PrepaymentSheet({ order, onClose, onApplied = onClose }) {
  const isOnline = useIsOnline();
  const { formatAmount } = useMoney();
  // Every attempt sends the same id, so a retry cannot apply the amount twice.
  const [id] = useState(() => randomUUID());
  const amount = calculateUsablePrepayment(order);
  const form = useForm();

  const applyPrepayment = useFormSubmit(form, async () => {
    storeOrder(await postPrepaymentUse(order.id, { id, amount }).finally(invalidateOrders));
    showToast('Prepayment used');
    // The next sheet copies the order when it mounts, so the card must receive the update first.
    notifyManager.schedule(onApplied);
  });

  return (
    <Sheet
      visible
      title="Use prepayment"
      subtitle={`${order.clientName} has prepaid ${formatAmount(-order.client.balance)}.`}
      onClose={onClose}
    >
      <Column gap="sm">
        <BreakdownRow
          label="Left to pay afterwards"
          amount={formatAmount(order.balance - amount)}
        />
        <BreakdownRow
          label="Prepayment afterwards"
          amount={formatAmount(-order.client.balance - amount)}
        />
      </Column>
      <ConnectionBanner message="A prepayment can’t be used offline" />
      <FormError control={form.control} />
      <ActionButton
        label={`Use ${formatAmount(amount)}`}
        disabled={!isOnline}
        onPress={applyPrepayment}
      />
    </Sheet>
  );
}

/** Applies the prepayment to the balance that blocked issuing, then returns to issuing. */
export function PickupPrepaymentSheet({ order, onClose, onOpenSheet }) {
  return <PrepaymentSheet order={order} onClose={onClose} onApplied={() => onOpenSheet('issue')} />;
}
