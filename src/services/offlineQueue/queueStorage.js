import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'rimsmith.queue.v1.';

async function listKeys(keyPrefix) {
  const allKeys = await AsyncStorage.getAllKeys();
  return allKeys.filter((key) => key.startsWith(keyPrefix));
}

async function readEntries(keyPrefix) {
  const pairs = await AsyncStorage.multiGet(await listKeys(keyPrefix));
  return pairs.map(([, json]) => JSON.parse(json));
}

export function loadEntriesOfAllUsers() {
  return readEntries(KEY_PREFIX);
}

/** Stores each of a user's entries under its own key, because Android limits the size of a value. */
export function createQueueStorage(userId) {
  const keyPrefix = `${KEY_PREFIX}${userId}.`;

  return {
    async loadEntries() {
      const entries = await readEntries(keyPrefix);
      return entries.sort((left, right) => left.sequence - right.sequence);
    },
    saveEntry: (entry) => AsyncStorage.setItem(keyPrefix + entry.id, JSON.stringify(entry)),
    deleteEntry: (entry) => AsyncStorage.removeItem(keyPrefix + entry.id),
    async deleteAllEntries() {
      const keys = await listKeys(keyPrefix);
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
