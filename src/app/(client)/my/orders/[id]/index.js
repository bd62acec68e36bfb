import { ClientOrder } from '../../../../../components/clientApp/ClientOrder';
import { HeroSkeleton } from '../../../../../components/clientApp/HeroSkeleton';
import { OrderRoute } from '../../../../../components/orderCard/OrderRoute';

export default function ClientOrderScreen() {
  return (
    <OrderRoute
      skeleton={<HeroSkeleton />}
      unavailableMessage="Go back to see your orders at this workshop."
    >
      {(order, refetch) => <ClientOrder order={order} onRefresh={refetch} />}
    </OrderRoute>
  );
}
