import { useSessionStore } from '../stores/sessionStore';

const SIGNED_OUT_PROFILE = {
  account: null,
  user: null,
  company: null,
  role: null,
  sections: [],
  branches: [],
};

/** @returns {import('../services/api/schema').Profile & {isSignedIn: boolean}} */
export function useSession() {
  const profile = useSessionStore((state) => state.profile);
  return { ...(profile ?? SIGNED_OUT_PROFILE), isSignedIn: profile !== null };
}
