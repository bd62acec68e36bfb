import { CURRENCY_NAMES } from '../../constants/currencies';
import { getDeviceCurrency } from '../../utils/locale';
import { FormSelectField } from '../forms/FormSelectField';

const FALLBACK_CURRENCY = 'EUR';
const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: `${name} (${code})`,
}));

export function getDefaultCurrency() {
  const currency = getDeviceCurrency();
  return currency in CURRENCY_NAMES ? currency : FALLBACK_CURRENCY;
}

export function CurrencyField({ control, name }) {
  return (
    <FormSelectField
      control={control}
      name={name}
      label="Currency"
      hint="It can’t be changed after your first order."
      options={CURRENCY_OPTIONS}
      searchPlaceholder="Currency name or code"
      noResultsMessage="No currency found. Try its three-letter code."
    />
  );
}
