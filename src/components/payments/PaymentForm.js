import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { setLastPaymentMethod, usePaymentMethodStore } from '../../stores/paymentMethodStore';
import { showToast } from '../../stores/toastStore';
import { FormError } from '../forms/FormError';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { PaymentAmountField } from './PaymentAmountField';
import { PaymentMethodField } from './PaymentMethodField';
import { createPaymentSchema } from './paymentSchemas';
import { describePayment } from './paymentText';
import { SurplusActions } from './SurplusActions';

/**
 * @param {object} props
 * @param {number} props.dueAmount The initial amount, in minor units. With 0, it takes a prepayment.
 * @param {string} props.subject Completes "Pays … in full", for example "order #1042".
 * @param {(payment: {amount: number, method: string}) => Promise<unknown>} props.onSubmit
 */
export function PaymentForm({ dueAmount, subject, onSubmit }) {
  const { currencyDigits, formatAmount, formatAmountInput, parseAmount } = useMoney();
  const lastMethod = usePaymentMethodStore((state) => state.lastMethod);
  const isPrepayment = dueAmount === 0;
  const form = useForm({
    resolver: zodResolver(createPaymentSchema(currencyDigits)),
    defaultValues: { amount: isPrepayment ? '' : formatAmountInput(dueAmount), method: lastMethod },
  });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const [amountText, method] = useWatch({ control, name: ['amount', 'method'] });
  const amount = parseAmount(amountText) ?? 0;
  const surplus = amount - dueAmount;

  async function savePayment(payment) {
    await onSubmit(payment);
    setLastPaymentMethod(payment.method);
    showToast(`Recorded ${describePayment(payment, formatAmount)}`);
  }

  const submitPayment = useFormSubmit(form, savePayment);

  function submitDueAmount() {
    form.setValue('amount', formatAmountInput(dueAmount));
    return submitPayment();
  }

  function describeOutcome() {
    if (isPrepayment) return 'Nothing is due, so this is a prepayment';
    if (amount === 0) return `${formatAmount(dueAmount)} is due`;
    if (surplus < 0) return `Leaves ${formatAmount(-surplus)} to pay`;
    if (surplus > 0) return `${formatAmount(surplus)} more than the ${formatAmount(dueAmount)} due`;
    return `Pays ${subject} in full`;
  }

  return (
    <Column gap="lg">
      <PaymentAmountField control={control} hint={describeOutcome()} />
      <PaymentMethodField control={control} />
      <FormError control={control} />
      {surplus > 0 && !isPrepayment ? (
        <SurplusActions
          surplus={surplus}
          method={method}
          onGiveChange={submitDueAmount}
          onKeepSurplus={submitPayment}
        />
      ) : (
        <ActionButton
          label={`Record ${amount ? describePayment({ amount, method }, formatAmount) : 'payment'}`}
          loading={isSubmitting}
          onPress={submitPayment}
        />
      )}
    </Column>
  );
}
