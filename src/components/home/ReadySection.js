import { useMoney } from '../../hooks/useMoney';
import { hasUnpaidBalance } from '../../utils/orderRules';
import { openOrderList } from '../orders/orderNavigation';
import { describeWheels } from '../orders/orderText';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusPill } from '../ui/StatusPill';
import { HomeOrderRow } from './HomeOrderRow';

const MAX_ROW_COUNT = 5;

export function ReadySection({ openOrders }) {
  const readyOrders = openOrders.filter(({ stage }) => stage === 'ready');
  const isEmpty = readyOrders.length === 0;
  return (
    <Column gap="md">
      <SectionHeader
        title="Ready for pickup"
        actionLabel={isEmpty ? null : `See all ${readyOrders.length}`}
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
  return (
    <HomeOrderRow
      order={order}
      detail={order.vehicleMake ?? describeWheels(order)}
      trailing={<StatusPill {...paymentStatus} />}
    />
  );
}
