import { TextInput, View } from 'react-native';

export function createFakeSecureStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** `files` maps each stored file's name to the URI that it was copied from. */
function createFakeFileStore() {
  const files = new Map();
  return {
    files,
    saveFile: async (sourceUri, fileName) => files.set(fileName, sourceUri),
    listFileNames: async () => [...files.keys()],
    getUri: async (fileName) => files.get(fileName) ?? null,
    createFormPart: async (fileName) => files.get(fileName),
    deleteFile: async (fileName) => files.delete(fileName),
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
    fileStore: createFakeFileStore(),
    imageCache: {
      storeImage: jest.fn().mockResolvedValue(),
      clearImages: jest.fn().mockResolvedValue(),
    },
    network: {
      subscribe(_probeUrl, listener) {
        listener(isOnline);
        return () => {};
      },
    },
    secureStore: createFakeSecureStore(),
    share: { shareText: jest.fn().mockResolvedValue() },
    systemSettings: { openSettings: jest.fn().mockResolvedValue() },
  };
}
