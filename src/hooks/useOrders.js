import { useQuery } from '@tanstack/react-query';

import { fetchOrder, fetchOrderCounts, fetchOrders } from '../services/api/orders';
import { findCachedOrders } from '../services/orders/cachedOrders';
import { getOrderKey, getOrderListKey } from '../services/orders/orderCache';
import { overlayOrder, overlayOrderList } from '../services/orders/orderOverlay';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';
import { useActiveEntries } from './useQueueEntries';

function isSearchChange(previousFilters, filters) {
  return previousFilters.branchId === filters.branchId && previousFilters.search !== filters.search;
}

/** `filters` takes branchId, clientId, technicianId, stage, active, unpaid and search. */
export function useOrders(filters) {
  const entries = useActiveEntries();
  const isOnline = useIsOnline();
  const query = usePagedQuery({
    queryKey: getOrderListKey(filters),
    fetchPage: ({ cursor, signal }) => fetchOrders({ ...filters, cursor }, signal),
    // The previous rows stay on screen while a search loads, but never across branches.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && isSearchChange(previousQuery.queryKey.at(-1), filters)
        ? previousData
        : undefined,
  });
  const rows = query.data || isOnline ? query.items : findCachedOrders(filters);
  return { ...query, items: overlayOrderList(rows, entries, filters) };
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
