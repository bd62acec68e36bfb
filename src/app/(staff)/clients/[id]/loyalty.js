import { useLocalSearchParams } from 'expo-router';

import { ClientHistoryScreen } from '../../../../components/clientProfile/ClientHistoryScreen';
import { renderLoyaltyEntry } from '../../../../components/loyalty/LoyaltyEntryRow';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { useLoyaltyEntries } from '../../../../hooks/useLoyaltyEntries';

export default function ClientLoyaltyScreen() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="clients">
      <AccessGuard section="loyalty">
        <LoyaltyHistory clientId={id} />
      </AccessGuard>
    </AccessGuard>
  );
}

function LoyaltyHistory({ clientId }) {
  const query = useLoyaltyEntries(clientId);
  return (
    <ClientHistoryScreen
      title="Loyalty points"
      clientId={clientId}
      query={query}
      renderItem={renderLoyaltyEntry}
      empty={
        <EmptyView
          icon="star-outline"
          title="No entries yet"
          message="Points are earned when a paid order is issued."
        />
      }
    />
  );
}
