import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Polls the clock, because a timeout is suspended while the app is in the background. */
export function useIsPast(isoString) {
  const timestamp = Date.parse(isoString);
  const [isPast, setIsPast] = useState(() => Date.now() > timestamp);

  useEffect(() => {
    const intervalId = setInterval(() => setIsPast(Date.now() > timestamp), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [timestamp]);

  return isPast;
}
