import { useSessionStore } from '../stores/sessionStore';

/** Returns the session's first screen. The router ignores navigation to another role's routes. */
export function getHomePath() {
  const { profile } = useSessionStore.getState();
  if (!profile) return '/sign-in';
  if (!profile.role) return '/welcome';
  return profile.role === 'client' ? '/my' : '/';
}
