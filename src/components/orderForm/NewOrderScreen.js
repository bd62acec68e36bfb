import { useState } from 'react';

import { useClient } from '../../hooks/useClients';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ClientStep } from './ClientStep';
import { NewOrderForm } from './NewOrderForm';

/** Starts with the client search, unless `clientId` is given. */
export function NewOrderScreen({ clientId }) {
  const clientQuery = useClient(clientId);
  const [selectedClient, setSelectedClient] = useState(null);
  const client = selectedClient ?? clientQuery.data;

  if (client) return <NewOrderForm initialClient={client} />;
  if (!clientId) return <ClientStep onSelect={setSelectedClient} />;
  return (
    <Screen header={<ScreenHeader title="New order" />}>
      <QueryView query={clientQuery} />
    </Screen>
  );
}
