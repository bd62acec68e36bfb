import { useQuery } from '@tanstack/react-query';

import { fetchHome } from '../services/api/home';
import { overlayOrderList } from '../services/orders/orderOverlay';
import { useActiveEntries } from './useQueueEntries';

function overlayHome(home, entries, branchId) {
  if (!home.orders) return home;
  const openOrders = overlayOrderList(home.orders.openOrders, entries, { branchId, active: true });
  const hasOrders = home.orders.hasOrders || openOrders.length > 0;
  return { ...home, orders: { hasOrders, openOrders } };
}

export function useHome(branchId) {
  const entries = useActiveEntries();
  const query = useQuery({ queryKey: ['home', branchId], queryFn: () => fetchHome(branchId) });
  return { ...query, data: query.data && overlayHome(query.data, entries, branchId) };
}
