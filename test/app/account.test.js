import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../src/services/queryClient';
import { refreshProfile } from '../../src/services/session';
import { pressText } from '../support/interactions';
import { createBranch, createProfile, createProfileWithoutCompany } from '../support/profiles';
import { mockApi, renderApp } from '../support/renderApp';

const MANAGER = createProfile({ role: 'manager' });
const MEMBERSHIP = { companyId: 'company-1', companyName: 'Apex Wheels', role: 'owner' };

function mockMemberships(items) {
  mockApi.onGet('/me/memberships').reply(200, { items, nextCursor: null });
}

describe('Account', () => {
  test('a saved name replaces the previous one', async () => {
    const user = { ...MANAGER.user, name: 'Anna Berg' };
    mockApi.onPatch('/me', { name: 'Anna Berg' }).reply(200, { ...MANAGER, user });
    await renderApp({ url: '/account', profile: MANAGER });
    await pressText('Anna Novak');
    fireEvent.changeText(await screen.findByLabelText('Your name'), ' Anna Berg ');
    await pressText('Save name');

    expect(await screen.findByText('Anna Berg')).toBeOnTheScreen();
  });

  test('a second contact is listed once its code is verified', async () => {
    const account = { ...MANAGER.account, email: 'anna@example.com' };
    mockApi.onGet('/auth/methods').reply(200, { methods: ['phone', 'email'] });
    mockApi.onPost('/auth/request').reply(200, { resendAfterSeconds: 0 });
    mockApi
      .onPost('/me/contacts', { identifier: 'anna@example.com', code: '123456' })
      .reply(200, { ...MANAGER, account });
    await renderApp({ url: '/account', profile: MANAGER });
    await pressText('Add an e-mail address');
    fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'anna@example.com');
    await pressText('Send code');
    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

    await waitFor(() => expect(screen.getAllByLabelText('Verified')).toHaveLength(2));
  });

  test('a last owner is warned that deletion closes the company', async () => {
    mockMemberships([{ ...MEMBERSHIP, isLastOwner: true }]);
    await renderApp({ url: '/account/delete' });

    expect(await screen.findByText('This closes Apex Wheels')).toBeOnTheScreen();
  });

  test('deleting an account without a company opens sign-in', async () => {
    mockMemberships([]);
    mockApi.onDelete('/me').reply(200, { userIds: [] });
    const app = await renderApp({ url: '/account/delete', profile: createProfileWithoutCompany() });
    await pressText('Delete my account');
    await pressText('Yes, delete it');

    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  });

  test('deletion removes the queue entries of that account only', async () => {
    for (const userId of ['user-7', 'user-8', 'user-9']) {
      await AsyncStorage.setItem(`rimsmith.queue.v1.${userId}.entry-1`, '{}');
    }
    mockMemberships([MEMBERSHIP]);
    mockApi.onDelete('/me').reply(200, { userIds: ['user-7', 'user-8'] });
    await renderApp({ url: '/account/delete' });
    await pressText('Delete my account');
    await pressText('Yes, delete it');

    await waitFor(async () => {
      const keys = await AsyncStorage.getAllKeys();
      const queueKeys = keys.filter((key) => key.startsWith('rimsmith.queue.'));
      expect(queueKeys).toEqual(['rimsmith.queue.v1.user-9.entry-1']);
    });
  });
});

describe('Access', () => {
  test('a link to a hidden tab shows no access', async () => {
    await renderApp({ url: '/orders', profile: { ...MANAGER, sections: [] } });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Orders')).toBeNull();
  });

  test('a 403 reloads the profile', async () => {
    mockApi.onGet('/me').replyOnce(200, MANAGER);
    mockApi.onGet('/me').reply(200, { ...MANAGER, sections: [] });
    mockApi.onGet('/orders').reply(403, { code: 'forbidden' });
    await renderApp({ url: '/more', profile: MANAGER });
    fireEvent.press(await screen.findByLabelText('Orders'));

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});

describe('The cache after a profile change', () => {
  const readStoredCache = () => AsyncStorage.getItem('rimsmith.queryCache.["clients"]');

  async function changeProfile(changes) {
    mockApi.onGet('/me').reply(200, { ...MANAGER, ...changes });
    await act(refreshProfile);
  }

  beforeEach(async () => {
    await renderApp({ url: '/more', profile: MANAGER });
    queryClient.setQueryData(['clients'], ['Daniel Kim']);
    await act(() => jest.advanceTimersByTimeAsync(3000));
  });

  test.each([
    ['section', { sections: ['orders'] }],
    ['branch', { branches: [createBranch({ id: 'branch-2' })] }],
    ['role', { role: 'technician' }],
  ])('a lost %s empties memory and storage', async (_name, changes) => {
    await changeProfile(changes);

    expect(queryClient.getQueryData(['clients'])).toBeUndefined();
    expect(await readStoredCache()).not.toEqual(expect.stringContaining('Daniel Kim'));
  });

  test('an added branch keeps the offline copy', async () => {
    await changeProfile({ branches: [createBranch(), createBranch({ id: 'branch-2' })] });

    expect(await readStoredCache()).toContain('Daniel Kim');
  });
});
