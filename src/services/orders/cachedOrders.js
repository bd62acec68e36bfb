import { listPagedItems } from '../pagedCache';
import { queryClient } from '../queryClient';
import { matchesOrderFilters } from './orderOverlay';

function mergeQueryRows(rows, { queryKey: [resource, scope], state: { data } }) {
  if (resource === 'orders' && scope === 'list') return [...rows, ...listPagedItems(data)];
  const openOrders = data?.orders?.openOrders ?? data?.activeOrders;
  if (resource !== 'home' || !openOrders) return rows;

  // Home has every open order of its scope, so an older open row that it lacks has been closed.
  const homeFilters = { branchId: scope === 'client' ? null : scope, active: true };
  const otherRows = rows.filter((row) => !matchesOrderFilters(row, homeFilters));
  return [...otherRows, ...openOrders];
}

/** Applies `filters` to the most recently fetched copy of each order in Home or any list. */
export function findCachedOrders(filters, now = new Date()) {
  const rows = queryClient
    .getQueryCache()
    .getAll()
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .reduce(mergeQueryRows, []);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return [...rowsById.values()].filter((row) => matchesOrderFilters(row, filters, now));
}
