import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const usePushStore = create(() => ({
  /** @type {'granted' | 'denied' | 'undetermined' | null} Null until the system has answered. */
  permission: null,
  /** The data of a push whose record is yet to be opened. */
  tappedPush: null,
}));

export const usePushPromptStore = create(
  persist(() => ({ isDismissed: false }), {
    name: 'rimsmith.pushPrompt',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function dismissPushPrompt() {
  usePushPromptStore.setState({ isDismissed: true });
}
