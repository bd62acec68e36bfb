import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stores each of a user's entries under its own key, because Android limits the size of a value. */
export function createQueueStorage(userId) {
  const keyPrefix = `rimsmith.queue.v1.${userId}.`;

  return {
    async loadEntries() {
      const allKeys = await AsyncStorage.getAllKeys();
      const pairs = await AsyncStorage.multiGet(allKeys.filter((key) => key.startsWith(keyPrefix)));
      const entries = pairs.map(([, json]) => JSON.parse(json));
      return entries.sort((left, right) => left.sequence - right.sequence);
    },
    saveEntry: (entry) => AsyncStorage.setItem(keyPrefix + entry.id, JSON.stringify(entry)),
    deleteEntry: (entry) => AsyncStorage.removeItem(keyPrefix + entry.id),
  };
}
