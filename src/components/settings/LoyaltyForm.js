import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { updateCompany } from '../../services/settingsWrites';
import { showToast } from '../../stores/toastStore';
import { formatPercentInput, percentSchema } from '../../utils/fieldSchemas';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { FormTextField } from '../forms/FormTextField';
import { LoyaltyExample } from './LoyaltyExample';
import { SettingsScreen } from './SettingsScreen';

const loyaltySchema = z.object({
  loyaltyEarnPct: percentSchema,
  loyaltyMaxRedeemPct: percentSchema,
});

function toFormValues(rates) {
  return {
    loyaltyEarnPct: formatPercentInput(rates.loyaltyEarnPct),
    loyaltyMaxRedeemPct: formatPercentInput(rates.loyaltyMaxRedeemPct),
  };
}

export function LoyaltyForm({ company }) {
  const form = useForm({
    resolver: zodResolver(loyaltySchema),
    defaultValues: toFormValues(company),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const guard = useDiscardGuard(isDirty);
  const submitForm = useFormSubmit(form, async (rates) => {
    await updateCompany(rates);
    form.reset(toFormValues(rates), { keepFieldsRef: true });
    showToast('Loyalty rates saved');
  });
  const fieldProps = { control, suffix: '%', keyboardType: 'decimal-pad', selectTextOnFocus: true };

  return (
    <SettingsScreen
      title="Loyalty"
      control={control}
      action={{ label: 'Save rates', onPress: submitForm }}
    >
      <FormTextField
        {...fieldProps}
        name="loyaltyEarnPct"
        label="Points earned"
        hint="Share of the amount paid, added when the order is issued."
      />
      <FormTextField
        {...fieldProps}
        name="loyaltyMaxRedeemPct"
        label="Payable with points"
        hint="The largest share of an order, before its discount."
      />
      <LoyaltyExample control={control} />
      <DiscardChangesSheet guard={guard} />
    </SettingsScreen>
  );
}
