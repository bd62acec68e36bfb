import { onlineManager } from '@tanstack/react-query';

import { useQueueStore } from '../../stores/queueStore';
import { subscribeToResume } from '../connectivity';
import { reportError } from '../crashReports';
import { selectActiveEntries } from './entries';
import { OfflineQueue } from './OfflineQueue';
import { OPERATIONS } from './operations';
import { createQueueStorage } from './queueStorage';

let queue = null;
let unsubscribeFromResume = null;

function publishEntries(entries, idAliases) {
  useQueueStore.setState({ entries, idAliases, activeEntries: selectActiveEntries(entries) });
}

export async function openOfflineQueue(userId) {
  queue = new OfflineQueue({
    storage: createQueueStorage(userId),
    operations: OPERATIONS,
    isOnline: () => onlineManager.isOnline(),
    onChange: publishEntries,
    onError: reportError,
  });
  unsubscribeFromResume = subscribeToResume(() => queue.resumeSending());
  await queue.open();
}

export function closeOfflineQueue() {
  unsubscribeFromResume?.();
  queue?.close();
  queue = null;
}

async function deleteStoredQueue(userId) {
  const storage = createQueueStorage(userId);
  const entries = await storage.loadEntries();
  await storage.deleteAllEntries();
  await Promise.all(entries.map((entry) => OPERATIONS[entry.type].onRemoved?.(entry)));
}

export function deleteStoredQueues(userIds) {
  return Promise.all(userIds.map(deleteStoredQueue));
}

/** @see OfflineQueue#submitEntry */
export function submitEntry(fields) {
  return queue.submitEntry(fields);
}

/** @see OfflineQueue#addEntry */
export function addEntry(fields) {
  return queue.addEntry(fields);
}

export function retryEntry(entryId) {
  return queue.retryEntry(entryId);
}

/** @see OfflineQueue#discardEntry */
export function discardEntry(entryId) {
  return queue.discardEntry(entryId);
}
