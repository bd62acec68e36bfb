import { useOrders } from '../../hooks/useOrders';
import { OrderRow } from '../orders/OrderRow';
import { PreviewSection } from './PreviewSection';

export function OrdersSection({ client }) {
  const query = useOrders({ clientId: client.id });
  return (
    <PreviewSection
      title="Orders"
      query={query}
      link={{ label: 'All orders', href: `/clients/${client.id}/orders` }}
      emptyRow={{
        icon: 'disc-outline',
        title: client.orderCount > 0 ? 'No orders that you can open' : 'No orders yet',
      }}
    >
      {(orders) => orders.map((order) => <OrderRow key={order.id} order={order} />)}
    </PreviewSection>
  );
}
