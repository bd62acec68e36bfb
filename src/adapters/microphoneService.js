import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';

const SERVICE_OPTIONS = {
  taskName: 'call',
  taskTitle: 'Call in progress',
  taskDesc: 'Tap to return to the call',
  // The expo-notifications config plugin generates this resource.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  foregroundServiceType: ['microphone'],
};

/**
 * Runs an Android foreground service, which keeps the microphone and JavaScript timers working in
 * the background, until the returned function is called.
 */
export function startMicrophoneService(onError) {
  let finishTask;
  const task = new Promise((resolve) => {
    finishTask = resolve;
  });

  function startIfActive(appState) {
    // Android throws inside a microphone service that starts while the app is in the background.
    if (appState !== 'active') return;
    subscription.remove();
    BackgroundService.start(() => task, SERVICE_OPTIONS).catch(onError);
  }

  const subscription = AppState.addEventListener('change', startIfActive);
  startIfActive(AppState.currentState);

  return () => {
    subscription.remove();
    // The service stops when its task ends. stop() crashes the app if the service is still starting.
    finishTask();
  };
}
