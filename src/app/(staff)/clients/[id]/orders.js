import { useLocalSearchParams } from 'expo-router';

import { ClientHistoryScreen } from '../../../../components/clientProfile/ClientHistoryScreen';
import { OrderRow } from '../../../../components/orders/OrderRow';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { useOrders } from '../../../../hooks/useOrders';

export default function ClientOrdersScreen() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="clients">
      <AccessGuard section="orders">
        <OrderHistory clientId={id} />
      </AccessGuard>
    </AccessGuard>
  );
}

function OrderHistory({ clientId }) {
  const query = useOrders({ clientId });
  return (
    <ClientHistoryScreen
      title="Order history"
      clientId={clientId}
      query={query}
      renderItem={({ item }) => <OrderRow order={item} />}
      empty={<EmptyView title="No orders yet" message="This client’s orders will appear here." />}
    />
  );
}
