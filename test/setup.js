import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The bottom sheet needs two functions that the packaged mock lacks. They are added to the mock
// module itself, because expo-router/testing-library registers that module again.
jest.mock('react-native-reanimated/mock', () => {
  const packagedMock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...packagedMock,
    makeMutable: packagedMock.useSharedValue,
    useReducedMotion: () => false,
  };
});

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// The test renderer has no native view tags, and the bottom sheet warns when it finds none.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// FlashList renders no rows until it has a size, and its packaged jestSetup removes the component.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 60 }),
  };
});

// The preset's native mock returns undefined from randomUUID.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

// Both packages throw on import without their native modules.
jest.mock('expo-audio', () => require('./support/fakeAudio'));
jest.mock('expo-video', () => require('./support/fakeVideo'));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London', uses24hourClock: true }]),
}));

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

beforeEach(() => AsyncStorage.clear());
