import { prependPagedItem, updatePagedItems } from '../pagedCache';
import { queryClient } from '../queryClient';
import { applyOrderEntry, matchesOrderFilters, toOrderSummary } from './orderOverlay';

const ORDER_LISTS_KEY = ['orders', 'list'];

export const getOrderKey = (orderId) => ['orders', 'card', orderId];
export const getOrderListKey = (filters) => [...ORDER_LISTS_KEY, filters];

/** Refetches everything that a change to an order or its money can affect. */
export function invalidateOrders() {
  for (const resource of ['orders', 'home', 'clients', 'loyalty']) {
    queryClient.invalidateQueries({ queryKey: [resource] });
  }
}

function updateHomeRows(updateRows) {
  queryClient.setQueriesData({ queryKey: ['home'] }, (home) => {
    if (!home?.orders) return undefined;
    return { ...home, orders: { ...home.orders, openOrders: updateRows(home.orders.openOrders) } };
  });
}

/** Puts a confirmed order into every cached view, in case the refetch finds no connection. */
export function storeOrder(order) {
  const summary = toOrderSummary(order);
  queryClient.setQueryData(getOrderKey(order.id), order);
  updateHomeRows((rows) => [summary, ...rows.filter((row) => row.id !== order.id)]);
  updatePagedItems(ORDER_LISTS_KEY, (row) => (row.id === order.id ? summary : row));
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: ORDER_LISTS_KEY })) {
    if (matchesOrderFilters(summary, queryKey.at(-1))) prependPagedItem(queryKey, summary);
  }
  invalidateOrders();
}

/** Applies a confirmed entry whose response is not the order to every cached view. */
export function storeOrderEntry(entry) {
  const applyEntry = (row) => (row?.id === entry.order.id ? applyOrderEntry(row, entry) : row);
  queryClient.setQueryData(getOrderKey(entry.order.id), applyEntry);
  updateHomeRows((rows) => rows.map(applyEntry));
  updatePagedItems(ORDER_LISTS_KEY, applyEntry);
  invalidateOrders();
}
