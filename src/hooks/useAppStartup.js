import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { configureHttpClient } from '../services/api/httpClient';
import { subscribeToResume, trackConnectivity } from '../services/connectivity';
import { endSession, recheckAccess, restoreSession, synchronizeSession } from '../services/session';
import { useSessionStore } from '../stores/sessionStore';
import { FONT_ASSETS } from '../theme/fonts';

/** Starts the services, and returns true once the fonts and the stored session are loaded. */
export function useAppStartup({ network, secureStore }, { apiUrl }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useSessionStore((state) => state.isRestored);

  useEffect(() => {
    configureHttpClient({ apiUrl, onUnauthorized: endSession, onForbidden: recheckAccess });
    trackConnectivity(network, apiUrl);
    restoreSession(secureStore);
  }, [apiUrl, network, secureStore]);

  useEffect(() => {
    if (!isRestored) return undefined;

    synchronizeSession();
    return subscribeToResume(synchronizeSession);
  }, [isRestored]);

  return isRestored && (areFontsLoaded || Boolean(fontError));
}
