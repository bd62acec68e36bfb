import { useMoney } from '../../hooks/useMoney';
import { hasUnpaidBalance } from '../../utils/orderRules';
import { openOrder, openOrderList } from '../orders/orderNavigation';
import { describeWheels, formatOrderNumber } from '../orders/orderText';
import { OrderThumbnail } from '../orders/OrderThumbnail';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusPill } from '../ui/StatusPill';

const MAX_ROW_COUNT = 5;

export function ReadySection({ openOrders }) {
  const readyOrders = openOrders.filter(({ stage }) => stage === 'ready');
  const isEmpty = readyOrders.length === 0;
  const linkLabel =
    readyOrders.length > MAX_ROW_COUNT ? `See all ${readyOrders.length}` : 'See all';
  return (
    <Column gap="md">
      <SectionHeader
        title="Ready for pickup"
        actionLabel={isEmpty ? null : linkLabel}
        onAction={() => openOrderList('ready')}
      />
      <ListCard>
        {isEmpty ? (
          <ListRow
            icon="checkmark-done-outline"
            title="Nothing is waiting"
            subtitle="Finished wheels appear here."
          />
        ) : null}
        {readyOrders.slice(0, MAX_ROW_COUNT).map((order) => (
          <ReadyRow key={order.id} order={order} />
        ))}
      </ListCard>
    </Column>
  );
}

function ReadyRow({ order }) {
  const { formatAmount } = useMoney();
  const paymentStatus = hasUnpaidBalance(order)
    ? { tone: 'danger', label: `${formatAmount(order.balance)} due` }
    : { tone: 'success', label: 'Paid' };
  const details = [
    formatOrderNumber(order),
    order.vehicleMake ?? describeWheels(order),
    order.isPending && 'waiting to send',
  ];
  return (
    <ListRow
      title={order.clientName}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<OrderThumbnail order={order} size={44} />}
      trailing={<StatusPill {...paymentStatus} />}
      onPress={() => openOrder(order)}
    />
  );
}
