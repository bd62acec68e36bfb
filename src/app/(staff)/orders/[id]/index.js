import { OrderCard } from '../../../../components/orderCard/OrderCard';
import { OrderCardSkeleton } from '../../../../components/orderCard/OrderCardSkeleton';
import { OrderRoute } from '../../../../components/orderCard/OrderRoute';

export default function OrderScreen() {
  return (
    <OrderRoute
      skeleton={<OrderCardSkeleton />}
      unavailableMessage="It belongs to another technician, branch or workshop."
    >
      {(order, refetch) => <OrderCard order={order} onRefresh={refetch} />}
    </OrderRoute>
  );
}
