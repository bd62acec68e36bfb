import AsyncStorage from '@react-native-async-storage/async-storage';

import { limitPages } from './pagedCache';

// Android holds 6 MB in all, and the offline queue must always have room.
const MAX_CACHE_BYTES = 3_000_000;
// Android cannot read an entry over about 2 MB.
const MAX_ENTRY_BYTES = 1_500_000;
const KEY_PREFIX = 'rimsmith.queryCache.';
const INDEX_KEY = `${KEY_PREFIX}index`;

// Query data is immutable, so each object is measured once.
const byteCountByData = new WeakMap();

function getEntryKey({ queryHash }) {
  return KEY_PREFIX + queryHash;
}

function serializeQuery(query) {
  // Data that outlived a failed refetch is restored without the error.
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  return JSON.stringify({ ...query, state: { ...state, data: limitPages(state.data) } });
}

function cacheByteCount(data, byteCount) {
  if (data !== null && typeof data === 'object') byteCountByData.set(data, byteCount);
}

function countQueryBytes(query) {
  const { data } = query.state;
  const byteCount =
    byteCountByData.get(data) ?? new TextEncoder().encode(serializeQuery(query)).length;
  cacheByteCount(data, byteCount);
  return byteCount;
}

function selectQueriesWithinCap(queries) {
  const selectedQueries = [];
  let freeByteCount = MAX_CACHE_BYTES;
  for (const query of queries) {
    const byteCount = countQueryBytes(query);
    if (byteCount > Math.min(freeByteCount, MAX_ENTRY_BYTES)) continue;

    selectedQueries.push(query);
    freeByteCount -= byteCount;
  }
  return selectedQueries;
}

/** A refetch of equal data changes only `dataUpdatedAt`, so that is stored in the index. */
function toIndexRow(query) {
  return [getEntryKey(query), query.state.dataUpdatedAt, countQueryBytes(query)];
}

async function loadQueries(indexRows) {
  if (indexRows.length === 0) return [];

  const textByKey = new Map(await AsyncStorage.multiGet(indexRows.map(([key]) => key)));
  return indexRows
    .filter(([key]) => textByKey.get(key))
    .map(([key, dataUpdatedAt, byteCount]) => {
      const query = JSON.parse(textByKey.get(key));
      cacheByteCount(query.state.data, byteCount);
      return { ...query, state: { ...query.state, dataUpdatedAt } };
    });
}

function mapDataByKey(queries) {
  return new Map(queries.map((query) => [getEntryKey(query), query.state.data]));
}

async function deleteEntries(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function deleteStoredQueryCache() {
  const keys = await AsyncStorage.getAllKeys();
  await deleteEntries(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

/**
 * Stores one entry per query plus an index, and writes only the queries whose data changed.
 * At the size cap it keeps those that `sortQueries` puts first.
 * @returns {import('@tanstack/react-query-persist-client').Persister}
 */
export function createQueryPersister(sortQueries) {
  let storedDataByKey = new Map();

  async function persistClient({ clientState, ...metadata }) {
    const queries = selectQueriesWithinCap(sortQueries(clientState.queries));
    const dataByKey = mapDataByKey(queries);
    const evictedKeys = [...storedDataByKey.keys()].filter((key) => !dataByKey.has(key));
    const changedEntries = queries
      .filter((query) => storedDataByKey.get(getEntryKey(query)) !== query.state.data)
      .map((query) => [getEntryKey(query), serializeQuery(query)]);
    const indexText = JSON.stringify({ ...metadata, rows: queries.map(toIndexRow) });

    evictedKeys.forEach((key) => storedDataByKey.delete(key));
    // Both start in this tick, so a sign-out cannot delete the cache between them.
    await Promise.all([
      deleteEntries(evictedKeys),
      AsyncStorage.multiSet([...changedEntries, [INDEX_KEY, indexText]]),
    ]);
    storedDataByKey = dataByKey;
  }

  async function restoreClient() {
    const indexText = await AsyncStorage.getItem(INDEX_KEY);
    if (!indexText) return undefined;

    const { rows, ...metadata } = JSON.parse(indexText);
    const queries = await loadQueries(rows);
    storedDataByKey = mapDataByKey(queries);
    return { ...metadata, clientState: { mutations: [], queries } };
  }

  function removeClient() {
    storedDataByKey = new Map();
    return deleteStoredQueryCache();
  }

  return { persistClient, restoreClient, removeClient };
}
