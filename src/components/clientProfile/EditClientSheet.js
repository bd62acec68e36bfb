import { useState } from 'react';

import { updateClient } from '../../services/clients/clientWrites';
import { showToast } from '../../stores/toastStore';
import { toPhoneInput } from '../../utils/phone';
import { ClientForm } from '../clients/ClientForm';
import { openClient } from '../clients/clientNavigation';
import { Sheet } from '../ui/Sheet';

export function EditClientSheet({ visible, onClose, client }) {
  return (
    <Sheet visible={visible} onClose={onClose} title="Edit client">
      <EditClientForm client={client} onClose={onClose} />
    </Sheet>
  );
}

function EditClientForm({ client, onClose }) {
  // A background refetch must not make an untouched field count as changed.
  const [baseClient] = useState(client);
  const { name, phone, email } = baseClient;

  async function saveChanges(values) {
    await updateClient(baseClient, values);
    onClose();
    showToast('Client saved');
  }

  function openDuplicate(duplicate) {
    onClose();
    openClient(duplicate);
  }

  return (
    <ClientForm
      defaultValues={{ name, phone: toPhoneInput(phone), email: email ?? '' }}
      onSubmit={saveChanges}
      duplicateVerb="Open"
      onSelectDuplicate={openDuplicate}
    />
  );
}
