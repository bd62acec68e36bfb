import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time, and renders again as it advances. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return now;
}
