import { useInfiniteQuery } from '@tanstack/react-query';

/**
 * Reads an `{items, nextCursor}` list. `fetchPage` receives `{cursor, signal}`; other options go
 * to useInfiniteQuery. After a failed refetch both `items` and `error` are set.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  const query = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });

  return { ...query, items: query.data?.pages.flatMap((page) => page.items) ?? [] };
}
