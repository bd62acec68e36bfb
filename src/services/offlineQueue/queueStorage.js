import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stores each of a user's entries under its own key, because Android limits the size of a value. */
export function createQueueStorage(userId) {
  const keyPrefix = `rimsmith.queue.v1.${userId}.`;

  async function listKeys() {
    const allKeys = await AsyncStorage.getAllKeys();
    return allKeys.filter((key) => key.startsWith(keyPrefix));
  }

  return {
    async loadEntries() {
      const pairs = await AsyncStorage.multiGet(await listKeys());
      const entries = pairs.map(([, json]) => JSON.parse(json));
      return entries.sort((left, right) => left.sequence - right.sequence);
    },
    saveEntry: (entry) => AsyncStorage.setItem(keyPrefix + entry.id, JSON.stringify(entry)),
    deleteEntry: (entry) => AsyncStorage.removeItem(keyPrefix + entry.id),
    async deleteAllEntries() {
      const keys = await listKeys();
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
