import { useEffect, useState } from 'react';

import { useQueueStore } from '../stores/queueStore';
import { isOrderOpen } from '../utils/orderRules';

const SEND_DELAY_THRESHOLD_MS = 5000;

export function useActiveEntries() {
  return useQueueStore((state) => state.activeEntries);
}

/** Returns all entries, and the same entries by status. A blocked one depends on a rejected one. */
export function useQueueEntries() {
  const entries = useQueueStore((state) => state.entries);
  const pendingEntries = useActiveEntries();
  return {
    entries,
    pendingEntries,
    rejectedEntries: entries.filter((entry) => entry.rejection),
    blockedEntries: entries.filter((entry) => !entry.rejection && !pendingEntries.includes(entry)),
  };
}

/** True once the same entry has been first in the queue for SEND_DELAY_THRESHOLD_MS. */
export function useIsQueueDelayed() {
  const firstEntryId = useQueueStore((state) => state.activeEntries[0]?.id);
  const [delayedEntryId, setDelayedEntryId] = useState(null);

  useEffect(() => {
    if (!firstEntryId) return undefined;
    const timer = setTimeout(() => setDelayedEntryId(firstEntryId), SEND_DELAY_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [firstEntryId]);

  return delayedEntryId === firstEntryId;
}

function affectsClientFigures({ type, order, request }) {
  if (type === 'changeStage') return !isOrderOpen({ stage: request.to });
  if (type === 'createOrder') return request.pointsUsed > 0;
  if (type === 'updateOrder') return 'pointsUsed' in request;
  if (type !== 'createPayment') return false;
  // A client's balance excludes what is due on open orders.
  return !order || !isOrderOpen(order) || request.amount > order.balance;
}

/** True if a queued write will change the balance or the points of `clientId`. */
export function useHasPendingFigures(clientId) {
  return useActiveEntries().some(
    (entry) => (entry.order ?? entry.request).clientId === clientId && affectsClientFigures(entry),
  );
}
