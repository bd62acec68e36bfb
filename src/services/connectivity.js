import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the network and foreground states to TanStack Query, which the rest of the app follows. */
export function trackConnectivity(network, apiUrl) {
  onlineManager.setEventListener((setOnline) => network.subscribe(`${apiUrl}/health`, setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

/** Calls `listener` when the app returns to the foreground or reconnects. */
export function subscribeToResume(listener) {
  const notifyIfActive = (isActive) => {
    if (isActive) listener();
  };
  const unsubscribeFromFocus = focusManager.subscribe(notifyIfActive);
  const unsubscribeFromNetwork = onlineManager.subscribe(notifyIfActive);

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
  };
}
