import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useMoney } from '../../hooks/useMoney';
import { updateCompany } from '../../services/settingsWrites';
import { createAmountSchema } from '../../utils/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { MoneyCard } from '../ui/MoneyCard';
import { SettingsForm } from './SettingsForm';

const SEASON_MONTH_COUNT = 6;

export function StorageFeeForm({ company }) {
  const { currency, currencyDigits, formatAmount, formatAmountInput, parseAmount } = useMoney();
  const form = useForm({
    resolver: zodResolver(z.object({ storageFeePerMonth: createAmountSchema(currencyDigits) })),
    defaultValues: { storageFeePerMonth: formatAmountInput(company.storageFeePerMonth) },
  });
  const { control } = form;
  const monthlyFee = parseAmount(useWatch({ control, name: 'storageFeePerMonth' }));

  return (
    <SettingsForm
      title="Storage fee"
      form={form}
      submitLabel="Save fee"
      successMessage="Storage fee saved"
      onSubmit={updateCompany}
    >
      <FormAmountField
        control={control}
        name="storageFeePerMonth"
        label="Monthly fee per set"
        hint="Sets already in storage keep the fee they were checked in with."
        currency={currency}
      />
      <MoneyCard
        label={`A ${SEASON_MONTH_COUNT}-month season costs`}
        amount={monthlyFee === null ? '–' : formatAmount(monthlyFee * SEASON_MONTH_COUNT)}
        caption="A started month is billed in full. Release on the day of check-in is free."
      />
    </SettingsForm>
  );
}
