import { prependPagedItem, updatePagedItems } from '../pagedCache';
import { invalidateResources, queryClient } from '../queryClient';
import { applyOrderEntry, matchesOrderFilters, toOrderSummary } from './orderOverlay';

const ORDER_CARDS_KEY = ['orders', 'card'];
const ORDER_LISTS_KEY = ['orders', 'list'];
const DEPENDENT_RESOURCES = [
  'orders',
  'home',
  'clients',
  'loyalty',
  'money',
  'cash',
  'salaries',
  'storage',
  'appointments',
];

export const getOrderKey = (orderId) => [...ORDER_CARDS_KEY, orderId];
export const getOrderListKey = (filters) => [...ORDER_LISTS_KEY, filters];

/** Refetches everything that a change to an order or its money can affect. */
export function invalidateOrders() {
  invalidateResources(DEPENDENT_RESOURCES);
}

/** Stores each card, unless the cached one changed after the request began at `requestedAt`. */
export function storePrefetchedOrders(orders, requestedAt) {
  for (const order of orders) {
    const queryKey = getOrderKey(order.id);
    if (queryClient.getQueryState(queryKey)?.dataUpdatedAt >= requestedAt) continue;
    queryClient.setQueryData(queryKey, order, { updatedAt: requestedAt });
  }
  // A card is still refetched when it is opened.
  queryClient.invalidateQueries({ queryKey: ORDER_CARDS_KEY, refetchType: 'none' });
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
  // A payment whose order was discarded has no `order`.
  if (entry.order) applyEntryToCache(entry);
  invalidateOrders();
}

function applyEntryToCache(entry) {
  const applyEntry = (row) => (row?.id === entry.order.id ? applyOrderEntry(row, entry) : row);
  queryClient.setQueryData(getOrderKey(entry.order.id), applyEntry);
  updateHomeRows((rows) => rows.map(applyEntry));
  updatePagedItems(ORDER_LISTS_KEY, applyEntry);
}
