import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { addSalaryAdjustment } from '../../services/salaryWrites';
import { showToast } from '../../stores/toastStore';
import { reasonSchema } from '../../utils/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { FormError } from '../forms/FormError';
import { FormTextField } from '../forms/FormTextField';
import { createPaymentSchema } from '../payments/paymentSchemas';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { OptionTiles } from '../ui/OptionTiles';
import { SalaryConnectionBanner } from './SalaryConnectionBanner';
import { ADJUSTMENT_KINDS, describeAdjustment } from './salaryText';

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
  const isOnline = useIsOnline();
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
      <SalaryConnectionBanner />
      {isOnline ? <FormError control={control} onRetry={submitAdjustment} /> : null}
      <ActionButton
        label={ADJUSTMENT_KINDS[kind].actionLabel}
        disabled={!isOnline}
        onPress={submitAdjustment}
      />
    </Column>
  );
}
