import { useQuery } from '@tanstack/react-query';

import { overlayOrderList } from '../services/orders/orderOverlay';
import { getHomeQueryOptions } from '../services/orders/orderQueries';
import { useActiveEntries } from './useQueueEntries';

function overlayHome(home, entries, branchId) {
  if (!home.orders) return home;
  const openOrders = overlayOrderList(home.orders.openOrders, entries, { branchId, active: true });
  const hasOrders = home.orders.hasOrders || openOrders.length > 0;
  return { ...home, orders: { hasOrders, openOrders } };
}

export function useHome(branchId) {
  const entries = useActiveEntries();
  const query = useQuery(getHomeQueryOptions(branchId));
  return { ...query, data: query.data && overlayHome(query.data, entries, branchId) };
}
