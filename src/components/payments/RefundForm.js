import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { postRefund } from '../../services/api/payments';
import { invalidateOrders } from '../../services/orders/orderCache';
import { showToast } from '../../stores/toastStore';
import { FormTextField } from '../forms/FormTextField';
import { Column } from '../ui/Column';
import { PaymentAmountField } from './PaymentAmountField';
import { PaymentMethodField } from './PaymentMethodField';
import { createRefundSchema } from './paymentSchemas';
import { describePayment } from './paymentText';
import { OnlineSubmitButton } from '../forms/OnlineSubmitButton';

/**
 * @param {object} props
 * @param {{branchId: string, clientId: string, orderId?: string}} props.target
 * @param {number} props.maxAmount Also the initial amount, in minor units.
 * @param {{method: string, reason: string}} props.defaultValues
 * @param {() => void} props.onRefunded
 */
export function RefundForm({ target, maxAmount, defaultValues, onRefunded }) {
  const money = useMoney();
  const { formatAmount, formatAmountInput, parseAmount } = money;
  // Every attempt sends the same id, so a retry after a lost response cannot refund twice.
  const [refundId] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(createRefundSchema(money, maxAmount)),
    defaultValues: { ...defaultValues, amount: formatAmountInput(maxAmount) },
  });
  const { control } = form;
  const values = useWatch({ control });
  const draft = { amount: parseAmount(values.amount), method: values.method };

  const submitRefund = useFormSubmit(form, async (fields) => {
    // A request that fails on the phone may still have reached the server.
    const refund = await postRefund({ ...target, ...fields, id: refundId }).finally(
      invalidateOrders,
    );
    showToast(`Refunded ${describePayment(refund, formatAmount)}`);
    onRefunded();
  });

  return (
    <Column gap="lg">
      <PaymentAmountField control={control} hint={`Up to ${formatAmount(maxAmount)}`} />
      <PaymentMethodField control={control} />
      <FormTextField control={control} name="reason" label="Reason" />
      <OnlineSubmitButton
        control={control}
        offlineMessage="Refunds can’t be made offline"
        label={draft.amount ? `Refund ${describePayment(draft, formatAmount)}` : 'Refund'}
        onPress={submitRefund}
      />
    </Column>
  );
}
