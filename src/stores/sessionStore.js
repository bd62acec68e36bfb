import { create } from 'zustand';

/** Written only by services/session.js. */
export const useSessionStore = create(() => ({
  isRestored: false,
  token: null,
  /** @type {import('../services/api/schema').Profile | null} */
  profile: null,
}));
