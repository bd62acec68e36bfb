import { fetchHome } from '../api/home';
import { fetchOpenOrders, fetchOrder } from '../api/orders';
import { getOrderKey, storePrefetchedOrders } from './orderCache';

export function getHomeQueryOptions(branchId) {
  return { queryKey: ['home', branchId], queryFn: () => fetchHome(branchId) };
}

export function getOrderQueryOptions(orderId) {
  return { queryKey: getOrderKey(orderId), queryFn: () => fetchOrder(orderId) };
}

/** The query stores each card under its own key, and keeps only the ids. */
export function getOpenOrdersQueryOptions(branchId) {
  return {
    queryKey: ['openOrderIds', branchId],
    staleTime: 0,
    async queryFn({ signal }) {
      const requestedAt = Date.now();
      const orders = await fetchOpenOrders({ branchId });
      // Clearing the cache aborts `signal`, so the next user never receives these cards.
      if (!signal.aborted) storePrefetchedOrders(orders, requestedAt);
      return orders.map(({ id }) => id);
    },
  };
}
