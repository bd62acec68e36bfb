import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { loadClient } from '../../hooks/useClients';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { createClient } from '../../services/clients/clientWrites';
import { getErrorMessage } from '../../utils/errors';
import { FormError } from '../forms/FormError';
import { FormPhoneField } from '../forms/FormPhoneField';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { Sheet } from '../ui/Sheet';
import { clientSchema, createClientDefaults } from './clientSchemas';

/** `onSelect` receives the new client, or the existing one who has the same contact. */
export function NewClientSheet({ visible, onClose, searchText = '', onSelect }) {
  function selectClient(client) {
    onClose();
    onSelect(client);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title="New client">
      <ClientForm searchText={searchText} onSelect={selectClient} />
    </Sheet>
  );
}

function ClientForm({ searchText, onSelect }) {
  const [duplicate, setDuplicate] = useState(null);
  const form = useForm({
    resolver: zodResolver(clientSchema),
    defaultValues: createClientDefaults(searchText),
  });
  const { control } = form;

  const saveClient = useFormSubmit(form, (values) =>
    createClient(values).then(onSelect, (error) => {
      setDuplicate(error.code === 'client_exists' ? error.details : null);
      throw error;
    }),
  );

  function selectDuplicate({ clientId }) {
    return loadClient(clientId).then(onSelect, (error) =>
      form.setError('root', { message: getErrorMessage(error) }),
    );
  }

  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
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
        <ActionButton
          variant="secondary"
          icon="person-outline"
          label={`Use ${duplicate.clientName}`}
          onPress={() => selectDuplicate(duplicate)}
        />
      ) : null}
      <ActionButton label="Save client" onPress={saveClient} />
    </>
  );
}
