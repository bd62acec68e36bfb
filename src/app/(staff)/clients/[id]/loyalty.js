import { useLocalSearchParams } from 'expo-router';

import { ClientHistoryScreen } from '../../../../components/clientProfile/ClientHistoryScreen';
import { LoyaltyEntryRow } from '../../../../components/loyalty/LoyaltyEntryRow';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { ListCard } from '../../../../components/ui/ListCard';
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

function renderEntry({ item }) {
  return (
    <ListCard>
      <LoyaltyEntryRow entry={item} />
    </ListCard>
  );
}

function LoyaltyHistory({ clientId }) {
  const query = useLoyaltyEntries(clientId);
  return (
    <ClientHistoryScreen
      title="Loyalty points"
      clientId={clientId}
      query={query}
      renderItem={renderEntry}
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
