import { useController } from 'react-hook-form';

import { PhoneField } from '../ui/PhoneField';

/** A `PhoneField` bound to the field `name` of `control`, whose value is `{country, number}`. */
export function FormPhoneField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  // A schema can report the error on the whole value or on its `number`.
  const error = fieldState.error?.number ?? fieldState.error;
  return (
    <PhoneField
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
}
