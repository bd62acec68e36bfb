import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { configureHttpClient } from '../services/api/httpClient';
import { startCallService } from '../services/calls';
import { subscribeToResume, trackConnectivity } from '../services/connectivity';
import { reportError } from '../services/crashReports';
import { clearImageCache, configureMediaStorage } from '../services/media/mediaStorage';
import { deleteOrphanedFiles } from '../services/offlineQueue/orphanedFiles';
import { endSession, recheckAccess, restoreSession, synchronizeSession } from '../services/session';
import { startLiveUpdates } from '../services/socket/liveUpdates';
import { startSocket } from '../services/socket/socket';
import { useSessionStore } from '../stores/sessionStore';
import { FONT_ASSETS } from '../theme/fonts';

function clearCachesOnSignOut(share) {
  return useSessionStore.subscribe((session, previousSession) => {
    if (session.token || !previousSession.token) return;
    clearImageCache();
    share.deleteSharedFiles().catch(reportError);
  });
}

/** Starts the services, and returns true once the fonts and the stored session are loaded. */
export function useAppStartup(
  { WebSocket, callAudio, webRtc, fileStore, imageCache, network, secureStore, share },
  { apiUrl },
) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useSessionStore((state) => state.isRestored);

  useEffect(() => {
    configureHttpClient({ apiUrl, onUnauthorized: endSession, onForbidden: recheckAccess });
    configureMediaStorage({ fileStore, imageCache });
    deleteOrphanedFiles().catch(reportError);
    trackConnectivity(network, apiUrl);
    restoreSession(secureStore);
  }, [apiUrl, fileStore, imageCache, network, secureStore]);

  useEffect(() => clearCachesOnSignOut(share), [share]);
  useEffect(() => startLiveUpdates(), []);
  // Subscribes to the session before the socket does, so that a sign-out can still send `call.end`.
  useEffect(() => startCallService({ webRtc, callAudio }), [webRtc, callAudio]);
  useEffect(() => startSocket(WebSocket), [WebSocket]);

  useEffect(() => {
    if (!isRestored) return undefined;

    synchronizeSession();
    return subscribeToResume(synchronizeSession);
  }, [isRestored]);

  return isRestored && (areFontsLoaded || Boolean(fontError));
}
