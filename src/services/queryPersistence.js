import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { RECENT_CLIENTS_QUERY } from './clients/recentClients';
import { reportError } from './crashReports';
import { getOrderKey } from './orders/orderCache';
import {
  deleteStoredQueryCache,
  loadQueryCache,
  MAX_CACHE_BYTES,
  saveQueryCache,
} from './queryCacheStorage';
import { queryClient } from './queryClient';

const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const ESSENTIAL_RESOURCES = ['home', 'services', 'employees'];

let stopPersisting = null;

function countJsonBytes(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Sorts the essential lists first, then the cards of Home's orders, then the rest; newest first. */
function sortByPriority(queries) {
  const recentClientsHash = hashKey(RECENT_CLIENTS_QUERY.queryKey);
  const openCardHashes = new Set(
    queries
      .filter(({ queryKey }) => queryKey[0] === 'home')
      .flatMap(({ state }) => state.data.orders?.openOrders ?? [])
      .map(({ id }) => hashKey(getOrderKey(id))),
  );

  function getPriority({ queryKey, queryHash }) {
    if (ESSENTIAL_RESOURCES.includes(queryKey[0]) || queryHash === recentClientsHash) return 2;
    return openCardHashes.has(queryHash) ? 1 : 0;
  }

  return [...queries].sort(
    (left, right) =>
      getPriority(right) - getPriority(left) ||
      right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
}

/** Keeps the queries of the highest priority that fit in `maxBytes` of UTF-8. */
export function serializeQueryCache(persistedClient, maxBytes = MAX_CACHE_BYTES) {
  const queries = [];
  const storedClient = { ...persistedClient, clientState: { mutations: [], queries } };
  let byteCount = countJsonBytes(storedClient);

  for (const query of sortByPriority(persistedClient.clientState.queries)) {
    // Data that outlived a failed refetch is restored without the error.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const storedQuery = { ...query, state };
    const queryByteCount = countJsonBytes(storedQuery) + ','.length;
    if (byteCount + queryByteCount > maxBytes) continue;

    queries.push(storedQuery);
    byteCount += queryByteCount;
  }
  return JSON.stringify(storedClient);
}

/** Restores and persists the cache of `userId`, discarding another user's or app version's. */
export async function openQueryCache(userId) {
  let isOpen = true;
  const storage = {
    getItem: loadQueryCache,
    removeItem: deleteStoredQueryCache,
    async setItem(_key, text) {
      // Writes are throttled, so one can fire after sign-out.
      if (isOpen) await saveQueryCache(text);
    },
  };
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      serialize: serializeQueryCache,
    }),
    buster: `${userId}/${Constants.expoConfig?.version}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  stopPersisting = () => {
    isOpen = false;
    unsubscribe();
  };

  await restoration.catch(reportError);
  // The stored copy can miss the last writes before the app closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Empties the in-memory cache and leaves the stored copy. */
export function closeQueryCache() {
  stopPersisting?.();
  stopPersisting = null;
  queryClient.clear();
}

/** Discards the data of every query, in memory and in storage. Mounted queries load again. */
export async function resetQueryCache(userId) {
  // A throttled write of the current persister would store the discarded data again.
  stopPersisting?.();
  queryClient.resetQueries();
  await deleteStoredQueryCache();
  await openQueryCache(userId);
}
