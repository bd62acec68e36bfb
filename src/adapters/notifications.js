import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Equals `defaultChannel` in app.config.js.
const CHANNEL_ID = 'default';

// In the foreground the socket delivers the same notification as a toast.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Workshop updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android shows its dialog only once a channel exists.
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  async getDevice() {
    await createAndroidChannel();
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type };
  },
  /** Also reports the tap that launched the app. Each tap is reported once. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
  setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),
  async resetDevice() {
    await Promise.all([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};
