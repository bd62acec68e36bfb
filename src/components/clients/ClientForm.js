import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { FormError } from '../forms/FormError';
import { FormPhoneField } from '../forms/FormPhoneField';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { clientSchema } from './clientSchemas';
import { ExistingClientButton } from './ExistingClientButton';

/**
 * @param {object} props
 * @param {object} props.defaultValues
 * @param {(values: object) => Promise<void>} props.onSubmit
 * @param {string} props.duplicateVerb Starts the label of the button for a known contact.
 * @param {(client: object) => void} props.onSelectDuplicate
 */
export function ClientForm({ defaultValues, onSubmit, duplicateVerb, onSelectDuplicate }) {
  const [duplicate, setDuplicate] = useState(null);
  const form = useForm({ resolver: zodResolver(clientSchema), defaultValues });
  const { control } = form;

  const saveClient = useFormSubmit(form, (values) =>
    onSubmit(values).catch((error) => {
      setDuplicate(error.code === 'client_exists' ? error.details : null);
      throw error;
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!defaultValues.name}
      />
      <FormPhoneField control={control} name="phone" />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        hint="A phone number or an e-mail is enough"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormError control={control} />
      {duplicate ? (
        <ExistingClientButton
          form={form}
          clientId={duplicate.clientId}
          label={`${duplicateVerb} ${duplicate.clientName}`}
          onSelect={onSelectDuplicate}
        />
      ) : null}
      <ActionButton label="Save client" onPress={saveClient} />
    </>
  );
}
