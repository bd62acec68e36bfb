import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { selectIsInCall, useCallStore } from '../stores/callStore';

/** Calls `onInterrupt` when a call starts, the screen is covered or the app leaves the foreground. */
export function useMediaInterruption(onInterrupt) {
  const isFocused = useIsFocused();
  const isInCall = useCallStore(selectIsInCall);
  const handleInterruption = useEffectEvent(() => onInterrupt());

  useEffect(() => {
    if (isInCall || !isFocused) handleInterruption();
  }, [isInCall, isFocused]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleInterruption();
    });
    return () => subscription.remove();
  }, []);
}
