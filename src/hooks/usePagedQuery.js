import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { exceedsPageLimit, getPagedQueryOptions, truncatePagedQuery } from '../services/pagedCache';

/**
 * Reads an `{items, nextCursor}` list. `fetchPage` receives `{cursor, signal}`; other options go
 * to useInfiniteQuery. After a failed refetch both `items` and `error` are set.
 *
 * A list over the page limit is not refetched, so that it keeps its scroll position without
 * requesting every page. `truncatePages` resumes refetching, and runs whenever the list is opened.
 */
export function usePagedQuery({ enabled = true, ...options }) {
  const query = useInfiniteQuery({
    ...getPagedQueryOptions(options),
    enabled: ({ state }) => enabled && !exceedsPageLimit(state.data),
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const truncatePages = () => truncatePagedQuery(options.queryKey);

  const queryHash = hashKey(options.queryKey);
  const handleOpen = useEffectEvent(truncatePages);
  useEffect(() => handleOpen(), [queryHash]);

  return { ...query, items, truncatePages };
}
