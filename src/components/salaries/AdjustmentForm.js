import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { addSalaryAdjustment } from '../../services/salaryWrites';
import { showToast } from '../../stores/toastStore';
import { reasonSchema } from '../../utils/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { FormTextField } from '../forms/FormTextField';
import { createPaymentSchema } from '../payments/paymentSchemas';
import { Column } from '../ui/Column';
import { OptionTiles } from '../ui/OptionTiles';
import { ADJUSTMENT_KINDS, describeAdjustment } from './salaryText';
import { OnlineSubmitButton } from '../forms/OnlineSubmitButton';

const KIND_OPTIONS = Object.entries(ADJUSTMENT_KINDS).map(([value, kind]) => ({ ...kind, value }));

function createAdjustmentSchema(currencyDigits) {
  return z.object({
    kind: z.enum(Object.keys(ADJUSTMENT_KINDS)),
    amount: createPaymentSchema(currencyDigits).shape.amount,
    reason: reasonSchema,
  });
}

export function AdjustmentForm({ period, onAdded }) {
  const { currency, currencyDigits, formatAmount } = useMoney();
  // Every attempt sends the same id, so a retry after a lost response adds nothing.
  const [adjustmentId] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(createAdjustmentSchema(currencyDigits)),
    defaultValues: { kind: 'bonus', amount: '', reason: '' },
  });
  const { control } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;

  const submitAdjustment = useFormSubmit(form, async (fields) => {
    const adjustment = await addSalaryAdjustment(period, { ...fields, id: adjustmentId });
    showToast(`${describeAdjustment(adjustment, formatAmount)} added`);
    onAdded();
  });

  return (
    <Column gap="lg">
      <OptionTiles label="Type" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <FormAmountField control={control} name="amount" label="Amount" currency={currency} />
      <FormTextField control={control} name="reason" label="Reason" />
      <OnlineSubmitButton
        control={control}
        offlineMessage="Adjustments need a connection"
        label={ADJUSTMENT_KINDS[kind].actionLabel}
        onPress={submitAdjustment}
      />
    </Column>
  );
}
