import { getCurrencySymbol } from '../../utils/money';
import { FormTextField } from './FormTextField';

/**
 * A `FormTextField` for an amount. The value stays text; the form's schema converts it.
 * @param {{control: object, name: string, label: string, currency: string}} props
 */
export function FormAmountField({ currency, ...fieldProps }) {
  return (
    <FormTextField
      prefix={getCurrencySymbol(currency)}
      keyboardType="decimal-pad"
      placeholder="0"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
