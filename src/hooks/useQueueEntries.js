import { useQueueStore } from '../stores/queueStore';

export function useActiveEntries() {
  return useQueueStore((state) => state.activeEntries);
}
