import { useBranchStore } from '../stores/branchStore';
import { useSessionStore } from '../stores/sessionStore';
import { createSerialRunner } from '../utils/serialRunner';
import { fetchProfile, revokeToken } from './api/auth';
import { setBearerToken } from './api/httpClient';
import { hasLostAccess } from './cacheAccess';
import { closeChatSession, openChatSession } from './chats/chatSession';
import { reportError, reportUnlessApiError, setCrashReportUser } from './crashReports';
import { closeOfflineQueue, openOfflineQueue } from './offlineQueue';
import { closeQueryCache, openQueryCache, resetQueryCache } from './queryPersistence';
import { deleteStoredQueryCache } from './queryPersister';
import { createSessionStorage } from './sessionStorage';

let storage = null;
let isCheckingAccess = false;
// Session changes run one at a time, so that their storage writes never interleave.
const runTransition = createSerialRunner();

async function activateSession(token, profile) {
  setBearerToken(token);
  setCrashReportUser(profile.user);
  if (profile.user) {
    await openQueryCache(profile.user.id);
    await openOfflineQueue(profile.user.id);
    await openChatSession(profile.user.id);
  }
  useSessionStore.setState({ token, profile });
}

async function replaceSession(token, profile) {
  await storage.saveSession(token, profile);
  // The queues close before the token changes, so no entry is sent as another user.
  closeOfflineQueue();
  closeChatSession();
  closeQueryCache();
  await activateSession(token, profile);
}

async function revokePendingTokens() {
  for (const token of await storage.loadPendingRevocations()) {
    try {
      await revokeToken(token);
    } catch (error) {
      const isAlreadyRevoked = error.status === 401;
      if (!isAlreadyRevoked) throw error;
    }
    const excludeToken = (tokens) => tokens.filter((pendingToken) => pendingToken !== token);
    await runTransition(() => storage.updatePendingRevocations(excludeToken));
  }
}

async function applyProfile(token, profile) {
  const session = useSessionStore.getState();
  if (session.token !== token) return;
  if (session.profile.user?.id !== profile.user?.id) return replaceSession(token, profile);

  setCrashReportUser(profile.user);
  useSessionStore.setState({ profile });
  // The cache is reset first: after an interruption, the stored profile triggers the reset again.
  if (hasLostAccess(session.profile, profile)) await resetQueryCache(profile.user.id);
  await storage.saveProfile(profile);
}

/** Opens the stored session without the network. Unreadable storage leads to sign-in. */
export function restoreSession(secureStore) {
  return runTransition(async () => {
    storage = createSessionStorage(secureStore);
    try {
      const [session] = await Promise.all([
        storage.loadSession(),
        useBranchStore.persist.rehydrate(),
      ]);
      if (session) await activateSession(session.token, session.profile);
    } catch (error) {
      reportError(error);
    }
    useSessionStore.setState({ isRestored: true });
  });
}

/** Takes the response of POST /auth/verify, /companies, /companies/join or /companies/switch. */
export function startSession({ token, ...profile }) {
  return runTransition(() => replaceSession(token, profile));
}

/** Applies the profile that `requestProfile` resolves to, unless the session changed meanwhile. */
export async function updateProfile(requestProfile) {
  const { token } = useSessionStore.getState();
  if (!token) return;

  const profile = await requestProfile();
  await runTransition(() => applyProfile(token, profile));
}

/** Reloads the role, sections, company and branches. On failure the stored profile stays. */
export function refreshProfile() {
  return updateProfile(fetchProfile).catch(reportUnlessApiError);
}

/** Handles a 403. Those that arrive during the refresh, including its own, start no other. */
export async function recheckAccess() {
  if (isCheckingAccess) return;

  isCheckingAccess = true;
  await refreshProfile();
  isCheckingAccess = false;
}

export async function synchronizeSession() {
  await Promise.all([refreshProfile(), revokePendingTokens().catch(reportUnlessApiError)]);
}

/** Ends the session on this phone. The user's queued writes stay stored for their next sign-in. */
export function endSession() {
  return runTransition(async () => {
    useSessionStore.setState({ token: null, profile: null });
    closeOfflineQueue();
    closeChatSession();
    setBearerToken(null);
    setCrashReportUser(null);
    closeQueryCache();
    await Promise.all([storage.deleteSession(), deleteStoredQueryCache()]);
  });
}

/** Ends the session at once. Offline, the token is revoked after the next reconnect. */
export async function signOut() {
  const { token } = useSessionStore.getState();
  if (!token) return;

  await endSession();
  await runTransition(() => storage.updatePendingRevocations((tokens) => [...tokens, token]));
  await revokePendingTokens().catch(reportUnlessApiError);
}
