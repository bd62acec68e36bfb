import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { emailSchema, phoneSchema } from '../../utils/fieldSchemas';
import { toPhoneInput } from '../../utils/phone';
import { FormError } from '../forms/FormError';
import { FormPhoneField } from '../forms/FormPhoneField';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { SegmentedControl } from '../ui/SegmentedControl';

const METHOD_LABELS = { phone: 'Phone', email: 'E-mail' };
const METHOD_SCHEMAS = {
  phone: z.object({ phone: phoneSchema }),
  email: z.object({ email: emailSchema }),
};

/**
 * Asks where to send a one-time code.
 * @param {object} props
 * @param {('phone' | 'email')[]} props.methods At least one.
 * @param {(identifier: string) => Promise<void>} props.onSubmit Receives E.164 or an e-mail address.
 */
export function ContactForm({ methods, onSubmit }) {
  const [selectedMethod, setSelectedMethod] = useState(null);
  const method = methods.includes(selectedMethod) ? selectedMethod : methods[0];
  const form = useForm({
    resolver: zodResolver(METHOD_SCHEMAS[method]),
    defaultValues: { phone: toPhoneInput(), email: '' },
  });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submitForm = useFormSubmit(form, (values) => onSubmit(values[method]), {
    fieldNames: { identifier: method },
  });

  function selectMethod(nextMethod) {
    form.clearErrors();
    setSelectedMethod(nextMethod);
  }

  const fieldProps = {
    control,
    hideLabel: true,
    returnKeyType: 'send',
    onSubmitEditing: submitForm,
  };

  return (
    <Column gap="md">
      {methods.length > 1 ? (
        <SegmentedControl
          options={methods.map((value) => ({ value, label: METHOD_LABELS[value] }))}
          value={method}
          onChange={selectMethod}
        />
      ) : null}
      {method === 'phone' ? (
        <FormPhoneField
          name="phone"
          placeholder="Phone number"
          autoComplete="tel"
          {...fieldProps}
        />
      ) : (
        <FormTextField
          name="email"
          label="E-mail address"
          placeholder="E-mail address"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...fieldProps}
        />
      )}
      <FormError control={control} onRetry={submitForm} />
      <ActionButton label="Send code" loading={isSubmitting} onPress={submitForm} />
    </Column>
  );
}
