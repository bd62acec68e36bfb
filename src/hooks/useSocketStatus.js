import { useSocketStore } from '../stores/socketStore';

/** @returns {'connecting' | 'connected' | 'disconnected'} */
export function useSocketStatus() {
  return useSocketStore((state) => state.status);
}
