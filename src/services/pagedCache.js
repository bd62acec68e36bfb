import { queryClient } from './queryClient';

// A refetch requests every loaded page, one after another.
const MAX_REFETCHED_PAGES = 10;

// TanStack's `isInvalidated` cannot serve here: loading the next page clears it.
const outdatedQueryHashes = new Set();

export function exceedsPageLimit(data) {
  return data?.pages?.length > MAX_REFETCHED_PAGES;
}

/** Returns a list over `MAX_REFETCHED_PAGES` cut to its first page, and any other data as is. */
export function limitPages(data) {
  if (!exceedsPageLimit(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Cuts a list over `MAX_REFETCHED_PAGES` to its first page, and refetches that. */
export function truncatePagedQuery(queryKey) {
  if (!exceedsPageLimit(queryClient.getQueryData(queryKey))) return;

  queryClient.setQueryData(queryKey, limitPages);
  queryClient.invalidateQueries({ queryKey, exact: true });
}

/** True if the list was invalidated while over `MAX_REFETCHED_PAGES`, and so was not refetched. */
export function isListOutdated(queryHash) {
  return outdatedQueryHashes.has(queryHash);
}

/** Keeps `isListOutdated` current and notifies `listener`, until the returned function is called. */
export function subscribeToOutdatedLists(listener) {
  return queryClient.getQueryCache().subscribe(({ query: { queryHash, state }, action }) => {
    if (!action) return;

    if (!exceedsPageLimit(state.data)) outdatedQueryHashes.delete(queryHash);
    else if (action.type === 'invalidate') outdatedQueryHashes.add(queryHash);
    listener();
  });
}

export function getPagedQueryOptions({ fetchPage, ...queryOptions }) {
  return {
    ...queryOptions,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
}

export function listPagedItems(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns the most recently fetched copy of an item in the cached lists under `queryKey`. */
export function findCachedItem(queryKey, itemId, listItems = listPagedItems) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ? listItems(state.data) : []))
    .find(({ id }) => id === itemId);
}

/** Maps the items of every cached paged list under `queryKey`. */
export function updatePagedItems(queryKey, updateItem) {
  queryClient.setQueriesData({ queryKey }, (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.map(updateItem) }));
    return { ...data, pages };
  });
}

/** Puts `item` first in the cached paged list with exactly `queryKey`, unless it has the item. */
export function prependPagedItem(queryKey, item) {
  queryClient.setQueryData(queryKey, (data) => {
    if (!data) return undefined;
    if (data.pages.some((page) => page.items.some(({ id }) => id === item.id))) return data;

    const [firstPage, ...laterPages] = data.pages;
    return { ...data, pages: [{ ...firstPage, items: [item, ...firstPage.items] }, ...laterPages] };
  });
}
