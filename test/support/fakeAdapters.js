import { TextInput, View } from 'react-native';

import { FakeWebSocket } from './fakeSocket';
import { createFakeCallAudio, createFakeWebRtc, FakeStreamView } from './fakeWebRtc';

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

/** `launchTap` is the data of the push that started the app. */
export function createFakeNotifications({ permission = 'undetermined', launchTap } = {}) {
  const pendingTaps = launchTap ? [launchTap] : [];
  return {
    getPermission: async () => permission,
    requestPermission: async () => 'granted',
    getDevice: async () => ({ token: 'device-1', platform: 'ios' }),
    subscribeToTaps(listener) {
      pendingTaps.splice(0).forEach((data) => listener(data));
      return () => {};
    },
    setBadgeCount: jest.fn().mockResolvedValue(),
    resetDevice: jest.fn().mockResolvedValue(),
  };
}

export function createFakeAdapters({ isOnline = true } = {}) {
  return {
    DatePicker: FakeDatePicker,
    QrCamera: (props) => <View {...props} testID="qr-camera" />,
    SheetTextInput: TextInput,
    StreamView: FakeStreamView,
    WebSocket: FakeWebSocket,
    callAudio: createFakeCallAudio(),
    webRtc: createFakeWebRtc(),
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
    notifications: createFakeNotifications(),
    secureStore: createFakeSecureStore(),
    printer: {
      printDocument: jest.fn().mockResolvedValue(),
      sharePdf: jest.fn().mockResolvedValue(),
    },
    share: {
      shareText: jest.fn().mockResolvedValue(),
      shareFile: jest.fn().mockResolvedValue(),
      deleteSharedFiles: jest.fn().mockResolvedValue(),
    },
    systemSettings: { openSettings: jest.fn().mockResolvedValue() },
    videoMetadata: {
      getDurationMs: (asset) => asset.duration,
      createThumbnail: async (uri) => ({ uri }),
    },
  };
}
