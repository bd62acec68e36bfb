import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const network = {
  subscribe(probeUrl, listener) {
    // configure() drops existing listeners, so it runs first.
    NetInfo.configure({
      reachabilityUrl: probeUrl,
      reachabilityTest: async (response) => response.status === 200,
      // Android's own check tests for the public internet, not for the API.
      useNativeReachability: false,
    });
    // Both flags are null until they are known, which counts as online.
    const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
    // iOS reports no changes in the background, and a probe that ran there may have failed.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') NetInfo.refresh();
    });

    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};
