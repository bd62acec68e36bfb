import { usePushStore } from '../../stores/pushStore';
import { postPushToken } from '../api/notifications';

export async function refreshPushPermission(notifications) {
  usePushStore.setState({ permission: await notifications.getPermission() });
}

export async function requestPushPermission(notifications) {
  usePushStore.setState({ permission: await notifications.requestPermission() });
}

export async function registerDevice(notifications) {
  await postPushToken(await notifications.getDevice());
}
