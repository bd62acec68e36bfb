import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { postPaymentVoid } from '../../services/api/payments';
import { invalidateOrders } from '../../services/orders/orderCache';
import { showToast } from '../../stores/toastStore';
import { FormTextField } from '../forms/FormTextField';
import { Column } from '../ui/Column';
import { voidSchema } from './paymentSchemas';
import { describePayment } from './paymentText';
import { OnlineSubmitButton } from '../forms/OnlineSubmitButton';

export function VoidForm({ payment, onVoided }) {
  const { formatAmount } = useMoney();
  const form = useForm({ resolver: zodResolver(voidSchema), defaultValues: { reason: '' } });

  const submitVoid = useFormSubmit(form, async (request) => {
    await postPaymentVoid(payment.id, request).finally(invalidateOrders);
    showToast('Payment voided');
    onVoided();
  });

  return (
    <Column gap="lg">
      <FormTextField control={form.control} name="reason" label="Reason" />
      <OnlineSubmitButton
        control={form.control}
        offlineMessage="Voiding needs a connection"
        label={`Void ${describePayment(payment, formatAmount)}`}
        variant="danger"
        onPress={submitVoid}
      />
    </Column>
  );
}
