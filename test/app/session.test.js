import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { signOut, startSession } from '../../src/services/session';
import { createProfile, createProfileWithoutCompany } from '../support/profiles';
import { mockApi, renderApp } from '../support/renderApp';

// When a guard replaces the initial route, the router's pathname is stale until the next navigation.
const routeOverrides = {
  '(auth)/sign-in': () => <Text>sign-in route</Text>,
  '(auth)/welcome': () => <Text>welcome route</Text>,
};

test('a signed-out user who opens a staff link sees sign-in', async () => {
  await renderApp({ url: '/orders', role: null, routeOverrides });

  expect(screen.getByText('sign-in route')).toBeOnTheScreen();
});

test('an account without a company sees the welcome screen', async () => {
  await renderApp({ profile: createProfileWithoutCompany(), routeOverrides });

  expect(screen.getByText('welcome route')).toBeOnTheScreen();
});

test('a cold start offline opens the linked screen signed in', async () => {
  await renderApp({ url: '/orders', isOnline: false });

  expect(screen).toHavePathname('/orders');
});

test('starting a session opens Home', async () => {
  await renderApp({ role: null });

  await act(() => startSession({ token: 'new-token', ...createProfile() }));

  expect(screen).toHavePathname('/');
});

test('signing out returns to sign-in', async () => {
  await renderApp();

  await act(signOut);

  expect(screen).toHavePathname('/sign-in');
});

test('a revoked token returns to sign-in', async () => {
  mockApi.onGet('/me').reply(401, { code: 'invalid_token' });

  await renderApp();

  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
});

test('returning to the foreground hides the tab of a removed section', async () => {
  await renderApp({ role: 'technician' });
  const ordersTab = screen.getByLabelText('Orders');
  mockApi.onGet('/me').reply(200, createProfile({ role: 'technician', sections: [] }));

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  await waitFor(() => expect(ordersTab).not.toBeOnTheScreen());
});
