import { useLocalSearchParams } from 'expo-router';

import { ClientProfile } from '../../../../components/clientProfile/ClientProfile';
import { ClientProfileSkeleton } from '../../../../components/clientProfile/ClientProfileSkeleton';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { QueryView } from '../../../../components/ui/QueryView';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useClient } from '../../../../hooks/useClients';

export default function ClientScreen() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="clients">
      <ClientLoader key={id} clientId={id} />
    </AccessGuard>
  );
}

function ClientLoader({ clientId }) {
  const query = useClient(clientId);
  if (query.data) return <ClientProfile client={query.data} />;

  return (
    <Screen header={<ScreenHeader title="Client" />}>
      <QueryView query={query} skeleton={<ClientProfileSkeleton />} />
    </Screen>
  );
}
