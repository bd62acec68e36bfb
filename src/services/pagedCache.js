import { queryClient } from './queryClient';

// A refetch requests every loaded page, one after another.
const MAX_REFETCHED_PAGES = 10;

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

export function getPagedQueryOptions({ fetchPage, ...queryOptions }) {
  return {
    ...queryOptions,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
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
