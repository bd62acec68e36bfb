import { useLocalSearchParams } from 'expo-router';

import { OrderCard } from '../../../../components/orderCard/OrderCard';
import { OrderCardSkeleton } from '../../../../components/orderCard/OrderCardSkeleton';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { QueryView } from '../../../../components/ui/QueryView';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useOrder } from '../../../../hooks/useOrders';

export default function OrderScreen() {
  const { id } = useLocalSearchParams();

  return (
    <AccessGuard section="orders">
      <OrderLoader key={id} orderId={id} />
    </AccessGuard>
  );
}

function OrderLoader({ orderId }) {
  const query = useOrder(orderId);
  // A cached card must not stay usable after the order left the user's scope.
  const isUnavailable = query.error?.status === 404;
  if (query.data && !isUnavailable)
    return <OrderCard order={query.data} onRefresh={query.refetch} />;

  return (
    <Screen header={<ScreenHeader title="Order" />}>
      {isUnavailable ? (
        <EmptyView
          icon="search-outline"
          title="Order not available"
          message="It may have moved to another technician or branch."
        />
      ) : (
        <QueryView query={query} skeleton={<OrderCardSkeleton />} />
      )}
    </Screen>
  );
}
