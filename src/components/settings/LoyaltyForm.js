import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { updateCompany } from '../../services/settingsWrites';
import { formatPercentInput, percentSchema } from '../../utils/fieldSchemas';
import { FormTextField } from '../forms/FormTextField';
import { LoyaltyExample } from './LoyaltyExample';
import { SettingsForm } from './SettingsForm';

const loyaltySchema = z.object({
  loyaltyEarnPct: percentSchema,
  loyaltyMaxRedeemPct: percentSchema,
});

export function LoyaltyForm({ company }) {
  const form = useForm({
    resolver: zodResolver(loyaltySchema),
    defaultValues: {
      loyaltyEarnPct: formatPercentInput(company.loyaltyEarnPct),
      loyaltyMaxRedeemPct: formatPercentInput(company.loyaltyMaxRedeemPct),
    },
  });
  const { control } = form;
  const fieldProps = { control, suffix: '%', keyboardType: 'decimal-pad', selectTextOnFocus: true };

  return (
    <SettingsForm
      title="Loyalty"
      form={form}
      submitLabel="Save rates"
      successMessage="Loyalty rates saved"
      onSubmit={updateCompany}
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
    </SettingsForm>
  );
}
