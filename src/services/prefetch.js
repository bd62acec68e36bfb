import { matchQuery, onlineManager } from '@tanstack/react-query';

import { fetchEmployees } from './api/employees';
import { fetchServices } from './api/priceList';
import { prefetchChatList } from './chats/chatCache';
import { RECENT_CLIENTS_QUERY } from './clients/recentClients';
import { subscribeToResume } from './connectivity';
import { getOrderKey } from './orders/orderCache';
import {
  getHomeQueryOptions,
  getOpenOrdersQueryOptions,
  getOrderQueryOptions,
} from './orders/orderQueries';
import { queryClient } from './queryClient';
import { EMPLOYEES_KEY, PRICE_LIST_KEY } from './settingsWrites';

const MAX_SINGLE_CARD_REQUESTS = 5;
const COMPARED_ORDER_FIELDS = ['version', 'stage', 'paid'];

function listOfflineQueries({ branchId, isManager, hasOrders, hasClients }) {
  const canEditOrders = isManager && hasOrders;
  return [
    getHomeQueryOptions(branchId),
    hasOrders && getOpenOrdersQueryOptions(branchId),
    hasOrders && { queryKey: PRICE_LIST_KEY, queryFn: fetchServices },
    canEditOrders && { queryKey: EMPLOYEES_KEY, queryFn: fetchEmployees },
    (canEditOrders || hasClients) && RECENT_CLIENTS_QUERY,
  ].filter(Boolean);
}

function isCardOutdated(row) {
  const card = queryClient.getQueryData(getOrderKey(row.id));
  return !card || COMPARED_ORDER_FIELDS.some((field) => card[field] !== row[field]);
}

function prefetchOutdatedCards(branchId) {
  const openOrdersOptions = getOpenOrdersQueryOptions(branchId);
  if (queryClient.isFetching({ queryKey: openOrdersOptions.queryKey })) return;

  const rows = listOutdatedRows(branchId);
  if (rows.length > MAX_SINGLE_CARD_REQUESTS) queryClient.prefetchQuery(openOrdersOptions);
  else prefetchCards(rows);
}

function listOutdatedRows(branchId) {
  const home = queryClient.getQueryData(getHomeQueryOptions(branchId).queryKey);
  return home?.orders?.openOrders.filter(isCardOutdated) ?? [];
}

function prefetchCards(rows) {
  for (const { id } of rows.slice(0, MAX_SINGLE_CARD_REQUESTS)) {
    queryClient.prefetchQuery({ ...getOrderQueryOptions(id), staleTime: 0 });
  }
}

/** Calls `listener` after each server response for `queryKey`. */
function subscribeToFetch({ queryKey }, listener) {
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && !action.manual && matchQuery({ queryKey }, query)) listener();
  });
}

/**
 * Keeps cached what a cold start offline needs, until the returned function is called.
 * @param {{branchId: string | null, isManager: boolean, hasOrders: boolean, hasClients: boolean, hasChats: boolean}} scope
 */
export function startPrefetching(scope) {
  const { branchId } = scope;

  function prefetchQueries() {
    if (!onlineManager.isOnline()) return;
    listOfflineQueries(scope).forEach((options) => queryClient.prefetchQuery(options));
    if (scope.hasChats) prefetchChatList();
  }

  const unsubscribeFunctions = [
    subscribeToResume(prefetchQueries),
    subscribeToFetch(getHomeQueryOptions(branchId), () => prefetchOutdatedCards(branchId)),
    // An order can appear on Home while the request for all cards is in flight.
    subscribeToFetch(getOpenOrdersQueryOptions(branchId), () =>
      prefetchCards(listOutdatedRows(branchId)),
    ),
  ];
  prefetchQueries();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
