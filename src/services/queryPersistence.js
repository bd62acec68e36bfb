import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { reportError } from './crashReports';
import { queryClient } from './queryClient';

const STORAGE_KEY = 'rimsmith.queryCache';
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// Android cannot read an entry over about 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 600_000;

let stopPersisting = null;

/** Keeps the most recently updated queries that fit in `maxCharacters`. */
export function serializeQueryCache(persistedClient, maxCharacters = MAX_CACHE_CHARACTERS) {
  const newestFirst = [...persistedClient.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;

  for (const query of newestFirst) {
    // Data that outlived a failed refetch is restored without the error.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const storedQuery = { ...query, state };
    const queryLength = JSON.stringify(storedQuery).length;
    if (characterCount + queryLength > maxCharacters) continue;

    queries.push(storedQuery);
    characterCount += queryLength;
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/** Restores and persists the cache of `userId`, discarding another user's or app version's. */
export async function openQueryCache(userId) {
  let isOpen = true;
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      // Writes are throttled, so one can fire after sign-out.
      if (isOpen) await AsyncStorage.setItem(key, value);
    },
  };
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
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

export function deleteStoredQueryCache() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Discards the data of every query, in memory and in storage. Mounted queries load again. */
export async function resetQueryCache(userId) {
  // A throttled write of the current persister would store the discarded data again.
  stopPersisting?.();
  queryClient.resetQueries();
  await deleteStoredQueryCache();
  await openQueryCache(userId);
}
