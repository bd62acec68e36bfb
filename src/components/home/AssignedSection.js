import { useSession } from '../../hooks/useSession';
import { compareDueDates } from '../../utils/dueDates';
import { openOrderList } from '../orders/orderNavigation';
import { OrderRow } from '../orders/OrderRow';
import { Column } from '../ui/Column';
import { SectionHeader } from '../ui/SectionHeader';

const MAX_ROW_COUNT = 10;

/** The user's own unfinished orders, earliest due date first. */
export function AssignedSection({ openOrders }) {
  const { user } = useSession();
  const assignedOrders = openOrders
    .filter(({ stage, technicianId }) => stage !== 'ready' && technicianId === user?.id)
    .sort(compareDueDates);
  if (assignedOrders.length === 0) return null;

  return (
    <Column gap="md">
      <SectionHeader
        title="Your work"
        actionLabel="See all"
        onAction={() => openOrderList('active', user?.id)}
      />
      {assignedOrders.slice(0, MAX_ROW_COUNT).map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </Column>
  );
}
