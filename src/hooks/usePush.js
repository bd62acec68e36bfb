import { useEffect } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { subscribeToResume } from '../services/connectivity';
import { reportError, reportUnlessApiError } from '../services/crashReports';
import { openNotification } from '../services/notifications/openNotification';
import { refreshPushPermission, registerDevice } from '../services/notifications/pushPermission';
import { handlePushTap } from '../services/notifications/pushTaps';
import { usePushStore } from '../stores/pushStore';
import { useSessionStore } from '../stores/sessionStore';

/** The permission and the token can change in the background, so both are read on each resume. */
export function usePushRegistration() {
  const { notifications } = useAdapters();
  const isGranted = usePushStore((state) => state.permission === 'granted');

  useEffect(() => {
    const refreshPermission = () => refreshPushPermission(notifications).catch(reportError);
    refreshPermission();
    return subscribeToResume(refreshPermission);
  }, [notifications]);

  useEffect(() => {
    if (!isGranted) return undefined;
    const sendToken = () => registerDevice(notifications).catch(reportUnlessApiError);
    sendToken();
    return subscribeToResume(sendToken);
  }, [isGranted, notifications]);

  useEffect(() => {
    if (!isGranted) return undefined;
    // After an offline sign-out the server still has the token, so the phone invalidates it.
    return useSessionStore.subscribe(({ token }, previousSession) => {
      if (previousSession.token && !token) notifications.resetDevice().catch(reportError);
    });
  }, [isGranted, notifications]);
}

export function usePushTaps() {
  const { notifications } = useAdapters();
  const tappedPush = usePushStore((state) => state.tappedPush);

  useEffect(() => notifications.subscribeToTaps(handlePushTap), [notifications]);

  useEffect(() => {
    if (!tappedPush) return;
    usePushStore.setState({ tappedPush: null });
    openNotification(tappedPush);
  }, [tappedPush]);
}
