import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AdaptersContext } from '../../context/AdaptersContext';
import { useAppStartup } from '../../hooks/useAppStartup';
import { queryClient } from '../../services/queryClient';

export function AppProviders({ adapters, config, children }) {
  const isReady = useAppStartup(adapters, config);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The router mounts after the session is restored, or its guards would discard a deep link.
  if (!isReady) return null;

  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
