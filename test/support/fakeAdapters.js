import { TextInput, View } from 'react-native';

export function createFakeSecureStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** Confirm with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
function FakeDatePicker({ open, ...props }) {
  return open ? <View {...props} testID="date-picker" /> : null;
}

export function createFakeAdapters({ isOnline = true } = {}) {
  return {
    DatePicker: FakeDatePicker,
    SheetTextInput: TextInput,
    network: {
      subscribe(_probeUrl, listener) {
        listener(isOnline);
        return () => {};
      },
    },
    secureStore: createFakeSecureStore(),
    share: { shareText: jest.fn().mockResolvedValue() },
  };
}
