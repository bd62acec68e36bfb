import { create } from 'zustand';

/** Written only by services/socket. */
export const useSocketStore = create(() => ({
  /** @type {'connecting' | 'connected' | 'disconnected'} Stays `disconnected` during retries. */
  status: 'disconnected',
}));
