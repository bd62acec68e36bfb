import { loadClient } from '../../services/clients/clientLookup';
import { getErrorMessage } from '../../utils/errors';
import { ActionButton } from '../ui/ActionButton';

/** Loads the client `clientId` for `onSelect`. A failure appears as the error of `form`. */
export function ExistingClientButton({ form, clientId, label, onSelect }) {
  function selectClient() {
    return loadClient(clientId).then(onSelect, (error) =>
      form.setError('root', { message: getErrorMessage(error) }),
    );
  }

  return (
    <ActionButton variant="secondary" icon="person-outline" label={label} onPress={selectClient} />
  );
}
