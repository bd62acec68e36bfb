import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { httpClient } from '../../src/services/api/httpClient';
import { reportUnlessApiError } from '../../src/services/session';

const PERMISSION_KEY = 'rimsmith.dev.pushPermission';
const POLL_INTERVAL_MS = 2000;

const tapListeners = new Set();
let device = null;

/** Holds the push that PushBanner shows. */
export const useRecordedPushStore = create(() => ({ push: null }));

export function dismissPush() {
  useRecordedPushStore.setState({ push: null });
}

export function tapPush() {
  const { data } = useRecordedPushStore.getState().push;
  dismissPush();
  tapListeners.forEach((listener) => listener(data));
}

function createDevice() {
  const token = randomUUID();
  let shownCount = 0;

  async function showNewestPush() {
    if (!onlineManager.isOnline()) return;
    const { data: pushes } = await httpClient.get('/dev/pushes', { params: { token } });
    if (pushes.length > shownCount) useRecordedPushStore.setState({ push: pushes.at(-1) });
    shownCount = pushes.length;
  }

  const pollPushes = () => showNewestPush().catch(reportUnlessApiError);
  return { token, intervalId: setInterval(pollPushes, POLL_INTERVAL_MS) };
}

/** Receives what the server's fake PushGateway recorded for this device. */
export const notifications = {
  getPermission: async () => (await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'undetermined',
  async requestPermission() {
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  async getDevice() {
    device ??= createDevice();
    return { token: device.token, platform: 'ios' };
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  setBadgeCount: async () => {},
  async resetDevice() {
    clearInterval(device?.intervalId);
    device = null;
    dismissPush();
  },
};
