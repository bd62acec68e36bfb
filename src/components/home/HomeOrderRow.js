import { openOrder } from '../orders/orderNavigation';
import { formatOrderNumber } from '../orders/orderText';
import { OrderThumbnail } from '../orders/OrderThumbnail';
import { ListRow } from '../ui/ListRow';

export function HomeOrderRow({ order, detail, trailing }) {
  const details = [formatOrderNumber(order), detail, order.isPending && 'waiting to send'];
  return (
    <ListRow
      title={order.clientName}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<OrderThumbnail order={order} size={44} />}
      trailing={trailing}
      onPress={() => openOrder(order)}
    />
  );
}
