import { hashKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { createSerialRunner } from '../utils/serialRunner';
import { RECENT_CLIENTS_QUERY } from './clients/recentClients';
import { reportError } from './crashReports';
import { getOrderKey } from './orders/orderCache';
import { queryClient } from './queryClient';
import { createQueryPersister, deleteStoredQueryCache } from './queryPersister';

const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const SAVE_DELAY_MS = 500;
const ESSENTIAL_RESOURCES = ['home', 'services', 'employees'];

let stopPersisting = null;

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

/**
 * Saves the cache after changes, until the returned function is called. It replaces
 * `persistQueryClientSubscribe`, which dehydrates every query on each event of any query.
 */
function startPersisting(persistOptions) {
  const runSerially = createSerialRunner();
  let isStopped = false;
  let isSaveScheduled = false;
  let timerId;

  async function saveCache() {
    isSaveScheduled = false;
    if (!isStopped) await persistQueryClientSave(persistOptions).catch(reportError);
  }

  function scheduleSave() {
    if (isSaveScheduled) return;
    isSaveScheduled = true;
    timerId = setTimeout(() => runSerially(saveCache), SAVE_DELAY_MS);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action }) => {
    if (type === 'removed' || ['success', 'setState'].includes(action?.type)) scheduleSave();
  });
  // A response can arrive during the restore.
  scheduleSave();

  return () => {
    isStopped = true;
    clearTimeout(timerId);
    unsubscribe();
  };
}

/** Restores and persists the cache of `userId`, discarding another user's or app version's. */
export async function openQueryCache(userId) {
  const persistOptions = {
    queryClient,
    persister: createQueryPersister(sortByPriority),
    buster: `${userId}/${Constants.expoConfig?.version}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };

  await persistQueryClientRestore(persistOptions).catch(reportError);
  stopPersisting?.();
  stopPersisting = startPersisting(persistOptions);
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
  // A scheduled save would store the discarded data again.
  stopPersisting?.();
  queryClient.resetQueries();
  await deleteStoredQueryCache();
  await openQueryCache(userId);
}
