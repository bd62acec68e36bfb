import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchOrderCounts, fetchOrders } from '../services/api/orders';
import { findCachedOrders } from '../services/orders/cachedOrders';
import { getOrderListKey } from '../services/orders/orderCache';
import {
  matchesOrderFilters,
  overlayOrder,
  overlayOrderList,
} from '../services/orders/orderOverlay';
import { getOrderQueryOptions } from '../services/orders/orderQueries';
import { queryClient } from '../services/queryClient';
import { countDueOrders, DUE_STATUSES } from '../utils/dueDates';
import { isConnectionError } from '../utils/errors';
import { useHome } from './useHome';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';
import { usePagedQuery } from './usePagedQuery';
import { useActiveEntries } from './useQueueEntries';

const COUNTED_ENTRY_TYPES = ['createOrder', 'updateOrder', 'changeStage', 'createPayment'];

function isSearchChange(previousFilters, filters) {
  return previousFilters.branchId === filters.branchId && previousFilters.search !== filters.search;
}

/** `filters` takes branchId, clientId, technicianId, stage, active, unpaid, due and search. */
export function useOrders(filters) {
  const entries = useActiveEntries();
  const isOnline = useIsOnline();
  const now = useNow();
  const query = usePagedQuery({
    queryKey: getOrderListKey(filters),
    fetchPage: ({ cursor, signal }) => fetchOrders({ ...filters, cursor }, signal),
    // The previous rows stay on screen while a search loads, but never across branches.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && isSearchChange(previousQuery.queryKey.at(-1), filters)
        ? previousData
        : undefined,
  });
  const isServerReachable = isOnline && !isConnectionError(query.error);
  const rows = isServerReachable ? query.items : findCachedOrders(filters, now);
  return { ...query, items: overlayOrderList(rows, entries, filters, now) };
}

function invalidateDueLists() {
  for (const due of DUE_STATUSES) {
    queryClient.invalidateQueries({ queryKey: getOrderListKey({ due }) }, { cancelRefetch: false });
  }
}

/**
 * `late` and `today` change with the clock, so they are counted from Home's rows. While the
 * server's counts may be outdated, so is `active`, and the other counts are omitted.
 */
export function useOrderCounts(filters) {
  const isOnline = useIsOnline();
  const hasQueuedChanges = useActiveEntries().some(({ type }) =>
    COUNTED_ENTRY_TYPES.includes(type),
  );
  const openOrders = useHome(filters.branchId).data?.orders?.openOrders;
  const query = useQuery({
    queryKey: ['orders', 'counts', filters],
    queryFn: () => fetchOrderCounts(filters),
  });
  const now = useNow();
  const activeOrders = openOrders?.filter((order) => matchesOrderFilters(order, filters));
  const dueCounts = activeOrders && countDueOrders(activeOrders, now);

  // The server sends no event when a due time passes.
  useEffect(() => invalidateDueLists(), [dueCounts?.late, dueCounts?.today]);

  if (isOnline && !hasQueuedChanges) return { ...query, data: { ...query.data, ...dueCounts } };
  return { ...query, data: activeOrders && { active: activeOrders.length, ...dueCounts } };
}

export function useOrder(orderId) {
  const entries = useActiveEntries();
  const queuedCard = entries.find((entry) => entry.id === orderId)?.preview.card;
  const query = useQuery({
    ...getOrderQueryOptions(orderId),
    enabled: !queuedCard,
  });
  const order = query.data ?? queuedCard;
  return { ...query, data: order && overlayOrder(order, entries) };
}
