import { queryClient } from '../queryClient';
import { matchesOrderFilters } from './orderOverlay';

function getOrderRows({ queryKey: [resource, kind], state: { data } }) {
  if (resource === 'home') return data?.orders?.openOrders ?? [];
  if (resource !== 'orders' || kind !== 'list') return [];
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Applies `filters` to the most recently fetched copy of each order in Home or any list. */
export function findCachedOrders(filters) {
  const rows = queryClient
    .getQueryCache()
    .getAll()
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .flatMap(getOrderRows);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return [...rowsById.values()].filter((row) => matchesOrderFilters(row, filters));
}
