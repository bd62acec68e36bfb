import { createClient } from '../../services/clients/clientWrites';
import { Sheet } from '../ui/Sheet';
import { ClientForm } from './ClientForm';
import { createClientDefaults } from './clientSchemas';

/** `onSelect` receives the new client, or the existing one who has the same contact. */
export function NewClientSheet({
  visible,
  onClose,
  searchText = '',
  duplicateVerb = 'Use',
  onSelect,
}) {
  function selectClient(client) {
    onClose();
    onSelect(client);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title="New client">
      <ClientForm
        defaultValues={createClientDefaults(searchText)}
        onSubmit={(values) => createClient(values).then(selectClient)}
        duplicateVerb={duplicateVerb}
        onSelectDuplicate={selectClient}
      />
    </Sheet>
  );
}
