import { queryClient } from './queryClient';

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
