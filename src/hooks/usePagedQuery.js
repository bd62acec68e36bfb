import { useInfiniteQuery } from '@tanstack/react-query';

import { getPagedQueryOptions } from '../services/pagedCache';

/**
 * Reads an `{items, nextCursor}` list. `fetchPage` receives `{cursor, signal}`; other options go
 * to useInfiniteQuery. After a failed refetch both `items` and `error` are set.
 */
export function usePagedQuery(options) {
  const query = useInfiniteQuery(getPagedQueryOptions(options));

  return { ...query, items: query.data?.pages.flatMap((page) => page.items) ?? [] };
}
