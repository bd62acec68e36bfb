import { useEffect, useRef } from 'react';

import { EmptyOrderList } from '../../../components/orders/EmptyOrderList';
import { OrderListHeader } from '../../../components/orders/OrderListHeader';
import { openNewOrder } from '../../../components/orders/orderNavigation';
import { OrderRow } from '../../../components/orders/OrderRow';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { FloatingButton } from '../../../components/ui/FloatingButton';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { useAccess } from '../../../hooks/useAccess';
import { useOrderFilters } from '../../../hooks/useOrderFilters';
import { useOrderCounts, useOrders } from '../../../hooks/useOrders';

export default function OrdersScreen() {
  return (
    <AccessGuard section="orders">
      <OrderList />
    </AccessGuard>
  );
}

function renderOrder({ item }) {
  return <OrderRow order={item} />;
}

function OrderList() {
  const { isManager } = useAccess();
  const orderFilters = useOrderFilters();
  const ordersQuery = useOrders(orderFilters.filters);
  const countsQuery = useOrderCounts(orderFilters.scope);
  const refetchList = () => Promise.all([ordersQuery.refetch(), countsQuery.refetch()]);

  const listRef = useRef(null);
  const filtersKey = JSON.stringify(orderFilters.filters);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filtersKey]);

  return (
    <Screen
      scroll={false}
      header={<OrderListHeader orderFilters={orderFilters} counts={countsQuery.data} />}
      floatingButton={
        isManager ? <FloatingButton label="New order" onPress={openNewOrder} /> : null
      }
    >
      <PagedList
        ref={listRef}
        query={{ ...ordersQuery, refetch: refetchList }}
        items={ordersQuery.items}
        renderItem={renderOrder}
        empty={<EmptyOrderList orderFilters={orderFilters} />}
      />
    </Screen>
  );
}
