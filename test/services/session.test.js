import AsyncStorage from '@react-native-async-storage/async-storage';
import MockAdapter from 'axios-mock-adapter';

import { configureHttpClient, httpClient } from '../../src/services/api/httpClient';
import { queryClient } from '../../src/services/queryClient';
import { closeQueryCache } from '../../src/services/queryPersistence';
import {
  endSession,
  refreshProfile,
  restoreSession,
  signOut,
  startSession,
  synchronizeSession,
} from '../../src/services/session';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createFakeSecureStore } from '../support/fakeAdapters';
import { createProfile } from '../support/profiles';

const mockApi = new MockAdapter(httpClient);
let secureStore;

function signInAs(role) {
  return startSession({ token: `${role}-token`, ...createProfile({ role }) });
}

async function getAsyncStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function restartApp() {
  await jest.runAllTimersAsync();
  closeQueryCache();
  useSessionStore.setState(useSessionStore.getInitialState());
  await restoreSession(secureStore);
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockApi.reset();
  secureStore = createFakeSecureStore();
  configureHttpClient({ apiUrl: 'https://api.example.com', onUnauthorized: endSession });
  await restoreSession(secureStore);
  await signInAs('manager');
});

afterEach(() => endSession());

test('the token is stored only in the secure store', async () => {
  expect(await secureStore.getItem('rimsmith.token')).toBe('manager-token');
  expect(await getAsyncStorageText()).not.toContain('manager-token');
});

test('a token that survived a reinstall is dropped', async () => {
  await AsyncStorage.clear();

  await restartApp();

  expect(await secureStore.getItem('rimsmith.token')).toBeNull();
});

test('cached data survives a failed refetch and a restart', async () => {
  queryClient.setQueryData(['clients'], ['Daniel Kim']);
  await queryClient.prefetchQuery({
    queryKey: ['clients'],
    queryFn: () => httpClient.get('/clients'),
    staleTime: 0,
  });

  await restartApp();

  expect(queryClient.getQueryState(['clients'])).toMatchObject({
    status: 'success',
    data: ['Daniel Kim'],
  });
});

test('the next user does not receive the cached data', async () => {
  queryClient.setQueryData(['clients'], ['Daniel Kim']);
  await jest.runAllTimersAsync();

  await signInAs('technician');

  expect(queryClient.getQueryData(['clients'])).toBeUndefined();
});

test('a throttled cache write stores nothing after sign-out', async () => {
  queryClient.setQueryData(['clients'], []);
  await jest.advanceTimersByTimeAsync(1);
  queryClient.setQueryData(['clients'], ['Daniel Kim']);

  await signOut();
  await jest.runAllTimersAsync();

  expect(await getAsyncStorageText()).not.toContain('Daniel Kim');
});

test('an offline sign-out revokes the token once after reconnecting', async () => {
  mockApi.onPost('/auth/logout').networkError();
  await signOut();
  mockApi.reset();
  mockApi.onPost('/auth/logout').reply(204);

  await synchronizeSession();
  await synchronizeSession();

  expect(mockApi.history.post.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer manager-token',
  ]);
});

test.each([
  [200, createProfile({ role: 'manager' })],
  [401, { code: 'invalid_token' }],
])('a late %i for the previous token leaves the new session unchanged', async (status, body) => {
  mockApi.onGet('/me').reply(async () => {
    await signInAs('technician');
    return [status, body];
  });

  await refreshProfile();
  await jest.runAllTimersAsync();

  expect(useSessionStore.getState().profile.role).toBe('technician');
});
