import { useLocalSearchParams } from 'expo-router';

import { useOrder } from '../../hooks/useOrders';
import { AccessGuard } from '../shell/AccessGuard';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Loads the order of the route's `id`, and renders `children(order, refetch)`. */
export function OrderRoute(loaderProps) {
  const { id } = useLocalSearchParams();

  return (
    <AccessGuard section="orders">
      <OrderLoader key={id} orderId={id} {...loaderProps} />
    </AccessGuard>
  );
}

function OrderLoader({ orderId, skeleton, unavailableMessage, children }) {
  const query = useOrder(orderId);
  // A cached card must not stay usable after the order left the user's scope.
  const isUnavailable = query.error?.status === 404;
  if (query.data && !isUnavailable) return children(query.data, query.refetch);

  return (
    <Screen header={<ScreenHeader title="Order" />}>
      {isUnavailable ? (
        <EmptyView icon="search-outline" title="Order not available" message={unavailableMessage} />
      ) : (
        <QueryView query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
