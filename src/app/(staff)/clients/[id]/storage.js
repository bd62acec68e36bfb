import { useLocalSearchParams } from 'expo-router';

import { ClientHistoryScreen } from '../../../../components/clientProfile/ClientHistoryScreen';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { ClientStorageRow } from '../../../../components/storage/ClientStorageSection';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { useStorageItems } from '../../../../hooks/useStorage';

export default function ClientStorageScreen() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="clients">
      <AccessGuard section="storage">
        <StorageHistory clientId={id} />
      </AccessGuard>
    </AccessGuard>
  );
}

function StorageHistory({ clientId }) {
  const query = useStorageItems({ clientId });
  return (
    <ClientHistoryScreen
      title="Storage"
      clientId={clientId}
      query={query}
      renderItem={({ item }) => <ClientStorageRow item={item} />}
      empty={<EmptyView title="Nothing in storage" message="This client’s sets appear here." />}
    />
  );
}
