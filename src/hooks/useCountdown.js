import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

function createCountdown(seconds) {
  return { deadline: Date.now() + seconds * SECOND_MS, remainingSeconds: seconds };
}

/** Counts toward a deadline, because timers are suspended while the app is in the background. */
export function useCountdown(initialSeconds) {
  const [countdown, setCountdown] = useState(() => createCountdown(initialSeconds));
  const { deadline, remainingSeconds } = countdown;
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;

    const intervalId = setInterval(() => {
      const remainingMs = Math.max(0, deadline - Date.now());
      setCountdown({ deadline, remainingSeconds: Math.round(remainingMs / SECOND_MS) });
    }, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [deadline, isRunning]);

  function restartCountdown(seconds) {
    setCountdown(createCountdown(seconds));
  }

  return { remainingSeconds, restartCountdown };
}
