import { DUE_STATUS_LABELS } from '../../constants/orderViews';
import { STAGES } from '../../constants/stages';
import { useNow } from '../../hooks/useNow';
import { compareDueDates, DUE_STATUSES, getDueStatus } from '../../utils/dueDates';
import { DuePill } from '../orders/DuePill';
import { openOrderList } from '../orders/orderNavigation';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { HomeOrderRow } from './HomeOrderRow';

const MAX_ROW_COUNT = 3;

export function DueSection({ openOrders }) {
  const now = useNow();

  return DUE_STATUSES.map((status) => (
    <DueList
      key={status}
      status={status}
      orders={openOrders
        .filter((order) => getDueStatus(order, now) === status)
        .sort(compareDueDates)}
      now={now}
    />
  ));
}

function DueList({ status, orders, now }) {
  if (orders.length === 0) return null;

  return (
    <Column gap="md">
      <SectionHeader
        title={DUE_STATUS_LABELS[status]}
        actionLabel={`See all ${orders.length}`}
        onAction={() => openOrderList(status)}
      />
      <ListCard>
        {orders.slice(0, MAX_ROW_COUNT).map((order) => (
          <HomeOrderRow
            key={order.id}
            order={order}
            detail={STAGES[order.stage].label}
            trailing={<DuePill order={order} now={now} />}
          />
        ))}
      </ListCard>
    </Column>
  );
}
