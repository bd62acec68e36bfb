import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while the promise of an earlier call is pending. */
export function usePendingAction(action) {
  const [isPending, setIsPending] = useState(false);
  // State updates on the next render, which is too late for two presses in one frame.
  const isPendingRef = useRef(false);

  function updatePending(value) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction() {
    if (isPendingRef.current) return;
    const result = action();
    if (typeof result?.finally !== 'function') return;
    updatePending(true);
    result.finally(() => updatePending(false));
  }

  return { isPending, runAction };
}
