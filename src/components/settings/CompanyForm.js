import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { CURRENCY_NAMES } from '../../constants/currencies';
import { useCurrencyLock } from '../../hooks/useCurrencyLock';
import { updateCompany } from '../../services/settingsWrites';
import { nameSchema } from '../../utils/fieldSchemas';
import { CurrencyField } from '../companies/CurrencyField';
import { FormTextField } from '../forms/FormTextField';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';
import { CompanyCodeSection } from './CompanyCodeSection';
import { SettingsForm } from './SettingsForm';

const companySchema = z.object({ name: nameSchema, currency: z.string() });

export function CompanyForm({ company }) {
  const lockQuery = useCurrencyLock();
  const form = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: { name: company.name, currency: company.currency },
  });
  const isCurrencyLocked = lockQuery.data?.isLocked;

  function saveCompany({ name, currency }) {
    const changesCurrency = !isCurrencyLocked && currency !== company.currency;
    return updateCompany(changesCurrency ? { name, currency } : { name });
  }

  return (
    <SettingsForm
      title="Company"
      form={form}
      submitLabel="Save company"
      successMessage="Company saved"
      onSubmit={saveCompany}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Workshop name"
        autoCapitalize="words"
      />
      <CurrencySetting control={form.control} currency={company.currency} lockQuery={lockQuery} />
      <CompanyCodeSection company={company} />
    </SettingsForm>
  );
}

/** If `lockQuery` fails the field stays editable, because the server enforces the lock. */
function CurrencySetting({ control, currency, lockQuery }) {
  const selectedCurrency = useWatch({ control, name: 'currency' });
  if (lockQuery.isLoading) return <Skeleton height={88} shape="control" />;
  if (lockQuery.data?.isLocked) {
    return (
      <ListCard>
        <ListRow
          icon="lock-closed-outline"
          title={`Currency: ${CURRENCY_NAMES[currency] ?? currency}`}
          subtitle="Fixed, because you have orders, payments or stored sets."
        />
      </ListCard>
    );
  }
  return (
    <>
      <CurrencyField control={control} name="currency" />
      {selectedCurrency === currency ? null : (
        <Banner
          title="No exchange rate is applied"
          message="Check your prices, base pay and storage fee after saving."
        />
      )}
    </>
  );
}
