import { useEffect, useState } from 'react';

import { subscribeToResume } from '../services/connectivity';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time, and renders again as it advances. */
export function useNow(intervalMs = REFRESH_INTERVAL_MS) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const intervalId = setInterval(updateNow, intervalMs);
    // Timers are suspended while the app is in the background.
    const unsubscribe = subscribeToResume(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
