import { useQuery } from '@tanstack/react-query';

import { fetchOrder, fetchOrderCounts, fetchOrders } from '../services/api/orders';
import { getOrderKey, getOrderListKey } from '../services/orders/orderCache';
import { overlayOrder, overlayOrderList } from '../services/orders/orderOverlay';
import { usePagedQuery } from './usePagedQuery';
import { useActiveEntries } from './useQueueEntries';

/** `filters` takes branchId, clientId, technicianId, stage, active, unpaid and search. */
export function useOrders(filters) {
  const entries = useActiveEntries();
  const query = usePagedQuery({
    queryKey: getOrderListKey(filters),
    fetchPage: ({ cursor, signal }) => fetchOrders({ ...filters, cursor }, signal),
  });
  return { ...query, items: overlayOrderList(query.items, entries, filters) };
}

export function useOrderCounts(filters) {
  return useQuery({
    queryKey: ['orders', 'counts', filters],
    queryFn: () => fetchOrderCounts(filters),
  });
}

export function useOrder(orderId) {
  const entries = useActiveEntries();
  const queuedCard = entries.find((entry) => entry.id === orderId)?.preview.card;
  const query = useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => fetchOrder(orderId),
    enabled: !queuedCard,
  });
  const order = query.data ?? queuedCard;
  return { ...query, data: order && overlayOrder(order, entries) };
}
