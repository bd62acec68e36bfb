import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import {
  exceedsPageLimit,
  getPagedQueryOptions,
  isListOutdated,
  listPagedItems,
  subscribeToOutdatedLists,
  truncatePagedQuery,
} from '../services/pagedCache';

/**
 * Reads an `{items, nextCursor}` list. `fetchPage` receives `{cursor, signal}`; other options go
 * to useInfiniteQuery. After a failed refetch both `items` and `error` are set.
 *
 * A list over the page limit is not refetched, so that it keeps its scroll position without
 * requesting every page; an invalidation sets `isOutdated` instead. `truncatePages` resumes
 * refetching, and runs whenever the list is opened.
 */
export function usePagedQuery({ enabled = true, ...options }) {
  const query = useInfiniteQuery({
    ...getPagedQueryOptions(options),
    enabled: ({ state }) => enabled && !exceedsPageLimit(state.data),
  });
  const items = listPagedItems(query.data);
  const truncatePages = () => truncatePagedQuery(options.queryKey);

  const queryHash = hashKey(options.queryKey);
  const handleOpen = useEffectEvent(truncatePages);
  useEffect(() => handleOpen(), [queryHash]);
  const isOutdated = useSyncExternalStore(subscribeToOutdatedLists, () =>
    isListOutdated(queryHash),
  );

  return { ...query, items, isOutdated, truncatePages };
}
