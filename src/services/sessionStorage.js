import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'rimsmith.token';
const PROFILE_KEY = 'rimsmith.profile';
const PENDING_REVOCATIONS_KEY = 'rimsmith.pendingRevocations';
// A secure store value holds 2 KB.
const MAX_PENDING_REVOCATIONS = 4;

/** Keeps tokens in `secureStore` and the profile, which is too large for it, in AsyncStorage. */
export function createSessionStorage(secureStore) {
  async function saveProfile(profile) {
    await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
  }

  async function saveSession(token, profile) {
    // An interrupted save must not pair the new token with the previous profile.
    await AsyncStorage.removeItem(PROFILE_KEY);
    await secureStore.setItem(TOKEN_KEY, token);
    await saveProfile(profile);
  }

  async function deleteSession() {
    await Promise.all([secureStore.removeItem(TOKEN_KEY), AsyncStorage.removeItem(PROFILE_KEY)]);
  }

  async function loadSession() {
    const [token, profileJson] = await Promise.all([
      secureStore.getItem(TOKEN_KEY),
      AsyncStorage.getItem(PROFILE_KEY),
    ]);
    if (token && profileJson) return { token, profile: JSON.parse(profileJson) };

    // iOS keeps secure store entries across a reinstall.
    await deleteSession();
    return null;
  }

  async function loadPendingRevocations() {
    return JSON.parse((await secureStore.getItem(PENDING_REVOCATIONS_KEY)) ?? '[]');
  }

  async function updatePendingRevocations(updateTokens) {
    const tokens = updateTokens(await loadPendingRevocations()).slice(-MAX_PENDING_REVOCATIONS);
    await secureStore.setItem(PENDING_REVOCATIONS_KEY, JSON.stringify(tokens));
  }

  return {
    loadSession,
    saveSession,
    saveProfile,
    deleteSession,
    loadPendingRevocations,
    updatePendingRevocations,
  };
}
