import AsyncStorage from '@react-native-async-storage/async-storage';

// Android holds 6 MB in all, and the offline queue must always have room.
export const MAX_CACHE_BYTES = 3_000_000;
// Android cannot read an entry over about 2 MB, and a character takes up to 3 bytes.
const CHUNK_LENGTH = 600_000;
const CHUNK_KEYS = Array.from(
  { length: MAX_CACHE_BYTES / CHUNK_LENGTH },
  (_, index) => `rimsmith.queryCache.${index}`,
);
const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

/** Half of a surrogate pair cannot be stored as UTF-8, so a chunk never starts inside one. */
function getChunkOffset(text, chunkIndex) {
  const offset = chunkIndex * CHUNK_LENGTH;
  return LOW_SURROGATE_PATTERN.test(text.charAt(offset)) ? offset + 1 : offset;
}

export function saveQueryCache(text) {
  const pairs = CHUNK_KEYS.map((key, index) => [
    key,
    text.slice(getChunkOffset(text, index), getChunkOffset(text, index + 1)),
  ]);
  return AsyncStorage.multiSet(pairs);
}

export async function loadQueryCache() {
  const chunksByKey = new Map(await AsyncStorage.multiGet(CHUNK_KEYS));
  return CHUNK_KEYS.map((key) => chunksByKey.get(key)).join('');
}

export function deleteStoredQueryCache() {
  return AsyncStorage.multiRemove(CHUNK_KEYS);
}
