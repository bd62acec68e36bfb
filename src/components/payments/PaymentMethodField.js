import { useController } from 'react-hook-form';

import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { OptionTiles } from '../ui/OptionTiles';

const METHOD_OPTIONS = Object.entries(PAYMENT_METHODS).map(([value, method]) => ({
  ...method,
  value,
}));

export function PaymentMethodField({ control }) {
  const { value, onChange } = useController({ control, name: 'method' }).field;
  return <OptionTiles label="Method" options={METHOD_OPTIONS} value={value} onChange={onChange} />;
}
