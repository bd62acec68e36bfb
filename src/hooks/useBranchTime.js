import { useEffect, useState } from 'react';

import { subscribeToResume } from '../services/connectivity';
import { toOffsetIsoString } from '../utils/dates';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current time as an ISO string with the offset of `branch`. */
export function useBranchTime(branch) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = subscribeToResume(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);

  return toOffsetIsoString(now, branch.utcOffsetMinutes);
}
