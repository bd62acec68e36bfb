import NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';

import { DatePicker } from '../../src/adapters/DatePicker';
import { network } from '../../src/adapters/network';
import { notifications } from '../../src/adapters/notifications';
import { mockAppState } from './mockAppState';

jest.mock('react-native-date-picker', () => jest.fn(() => null));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PROBE_URL = 'https://api.example.com/health';

beforeEach(() => jest.clearAllMocks());

describe('network', () => {
  test.each([
    { isConnected: null, isInternetReachable: null, expected: true },
    { isConnected: true, isInternetReachable: true, expected: true },
    { isConnected: true, isInternetReachable: false, expected: false },
    { isConnected: false, isInternetReachable: null, expected: false },
  ])(
    'isConnected=$isConnected with isInternetReachable=$isInternetReachable reports $expected',
    ({ expected, ...state }) => {
      const listener = jest.fn();
      network.subscribe(PROBE_URL, listener);
      const [emitState] = NetInfo.addEventListener.mock.lastCall;

      emitState(state);

      expect(listener).toHaveBeenCalledWith(expected);
    },
  );

  test('probes the API instead of the public internet', () => {
    network.subscribe(PROBE_URL, jest.fn());

    expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    });
  });

  test('refreshes when the app returns to the foreground', () => {
    const setAppState = mockAppState();
    network.subscribe(PROBE_URL, jest.fn());

    setAppState('background');
    setAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  test.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'undetermined' },
    { granted: false, canAskAgain: false, expected: 'denied' },
  ])(
    'granted=$granted with canAskAgain=$canAskAgain is $expected',
    async ({ expected, ...status }) => {
      Notifications.getPermissionsAsync.mockResolvedValue(status);

      await expect(notifications.getPermission()).resolves.toBe(expected);
    },
  );

  test('Android has a channel before the permission is requested', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.lastCall?.[0] === 'default',
    }));

    await expect(notifications.requestPermission()).resolves.toBe('granted');
  });

  test('the device has the native token and its platform', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });

    await expect(notifications.getDevice()).resolves.toEqual({ token: 'a1b2', platform: 'ios' });
  });

  test('the tap that launched the app is reported once', () => {
    let response = { notification: { request: { content: { data: { recordId: 'order-1' } } } } };
    Notifications.getLastNotificationResponse.mockImplementation(() => response);
    Notifications.clearLastNotificationResponse.mockImplementation(() => {
      response = null;
    });
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ recordId: 'order-1' }]]);
  });
});

test('only an open date picker is mounted', () => {
  render(
    <>
      <DatePicker modal title="First day" open={false} />
      <DatePicker modal title="Last day" open />
    </>,
  );

  expect(NativeDatePicker.mock.calls.map(([{ title }]) => title)).toEqual(['Last day']);
});
