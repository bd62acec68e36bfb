const KEY_PREFIX = 'secureStore.';

export const secureStore = {
  getItem: async (key) => window.localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => window.localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => window.localStorage.removeItem(KEY_PREFIX + key),
};
