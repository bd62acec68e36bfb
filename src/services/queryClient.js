import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 15_000;

function shouldRetryQuery(failureCount, error) {
  return failureCount === 0 && error.status >= 500;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, an uncached query fails with "network" instead of staying pending.
      networkMode: 'offlineFirst',
      retry: shouldRetryQuery,
      staleTime: STALE_TIME_MS,
      // Inactive queries are the offline copy. queryPersistence.js caps what outlives the process.
      gcTime: Infinity,
    },
    // Only the offline queue defers writes; any other mutation fails at once.
    mutations: { networkMode: 'always' },
  },
});

/** Invalidates each query whose key starts with one of `resources`; resolves after the refetch. */
export function invalidateResources(resources) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => resources.includes(queryKey[0]),
  });
}
