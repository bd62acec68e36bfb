import { onlineManager } from '@tanstack/react-query';
import { act, configure, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../../src/components/shell/AppProviders';
import { httpClient } from '../../src/services/api/httpClient';
import { endSession } from '../../src/services/session';
import { createSessionStorage } from '../../src/services/sessionStorage';
import { useBranchStore } from '../../src/stores/branchStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { hideToast } from '../../src/stores/toastStore';
import { createFakeAdapters } from './fakeAdapters';
import { createProfile } from './profiles';

const CONFIG = { apiUrl: 'https://api.example.com' };

// Unless a test opens the socket, the first 750 ms of fake time go to waiting for its handshake.
configure({ asyncUtilTimeout: 2000 });

/** Register replies before `renderApp`. A request without one gets 404. */
export const mockApi = new MockAdapter(httpClient);

const sendMockRequest = httpClient.defaults.adapter;
httpClient.defaults.adapter = async (config) => {
  if (!onlineManager.isOnline()) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  // Answered here, so that `mockApi.history.post` lists only a test's own writes.
  if (config.url === '/auth/socket-token') return { status: 200, data: { token: 'socket-token' } };
  return sendMockRequest(config);
};

afterEach(async () => {
  if (useSessionStore.getState().isRestored) await act(endSession);
  useSessionStore.setState(useSessionStore.getInitialState());
  useBranchStore.setState(useBranchStore.getInitialState());
  hideToast();
  mockApi.reset();
});

export function setOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}

/**
 * Cold-starts the real routes from a stored session, under Jest's fake timers.
 * `role: null` starts signed out, and `profile` replaces the role's default profile.
 */
export async function renderApp({
  url = '/',
  role = 'owner',
  profile = role && createProfile({ role }),
  isOnline = true,
  adapters: adapterOverrides,
  routeOverrides = {},
} = {}) {
  const adapters = { ...createFakeAdapters({ isOnline }), ...adapterOverrides };
  if (profile) await createSessionStorage(adapters.secureStore).saveSession('test-token', profile);

  const hasProfileReply = mockApi.handlers.some(
    ({ method, url }) => method === 'get' && url === '/me',
  );
  if (!hasProfileReply) mockApi.onGet('/me').reply(() => [200, useSessionStore.getState().profile]);

  function Wrapper({ children }) {
    return (
      <AppProviders adapters={adapters} config={CONFIG}>
        {children}
      </AppProviders>
    );
  }

  const view = renderRouter(
    { appDir: './src/app', overrides: routeOverrides },
    { initialUrl: url, wrapper: Wrapper },
  );
  await waitFor(() => expect(view.toJSON()).not.toBeNull());
  return { ...view, adapters, profile };
}
