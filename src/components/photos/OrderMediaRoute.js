import { useLocalSearchParams } from 'expo-router';

import { useOrder } from '../../hooks/useOrders';
import { MediaSkeleton } from '../media/MediaSkeleton';
import { AccessGuard } from '../shell/AccessGuard';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Loads the order of the route's `id`, and passes it to the `children` function. */
export function OrderMediaRoute({ children }) {
  return (
    <AccessGuard section="orders">
      <OrderLoader renderOrder={children} />
    </AccessGuard>
  );
}

function OrderLoader({ renderOrder }) {
  const query = useOrder(useLocalSearchParams().id);
  if (query.data) return renderOrder(query.data);

  return (
    <Screen header={<ScreenHeader title="Photos" />}>
      <QueryView query={query} skeleton={<MediaSkeleton />} />
    </Screen>
  );
}
