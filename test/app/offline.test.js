import { act, screen, waitFor } from '@testing-library/react-native';

import { createQueueStorage } from '../../src/services/offlineQueue/queueStorage';
import { getOrderKey } from '../../src/services/orders/orderCache';
import { queryClient } from '../../src/services/queryClient';
import { startSession } from '../../src/services/session';
import { pressText } from '../support/interactions';
import { createProfile } from '../support/profiles';
import { createHome } from '../support/home';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const AT = '2026-03-02T10:00:00+01:00';
const CLIENT = {
  id: 'client-1',
  name: 'Daniel Kim',
  phone: '+442079460123',
  balance: 0,
  loyaltyPoints: 0,
  orderCount: 1,
  vehicles: [],
};
const ORDER = {
  id: 'order-1',
  number: 1042,
  version: 1,
  stage: 'ready',
  stageChangedAt: AT,
  createdAt: AT,
  branchId: 'branch-1',
  clientId: CLIENT.id,
  clientName: CLIENT.name,
  wheelCount: 4,
  diameter: 19,
  total: 42_000,
  paid: 0,
  balance: 42_000,
};
const ORDER_ENTRY = {
  id: ORDER.id,
  type: 'createOrder',
  order: { ...ORDER, number: null },
  request: { id: ORDER.id },
};
const PAYMENT_ENTRY = {
  id: 'payment-1',
  type: 'createPayment',
  order: ORDER,
  dependencyIds: [ORDER.id],
  request: {
    id: 'payment-1',
    orderId: ORDER.id,
    clientId: CLIENT.id,
    amount: 42_000,
    method: 'cash',
    expectedPaid: 0,
  },
};
const REJECTION = { code: 'technician_unavailable', details: {} };

async function storeEntries(...entries) {
  const defaults = { dependencyIds: [], rejection: null, preview: {} };
  for (const [sequence, entry] of entries.entries()) {
    await createQueueStorage('user-owner').saveEntry({ ...defaults, ...entry, sequence });
  }
}

function signInAs(role) {
  return act(() => startSession({ token: `${role}-token`, ...createProfile({ role }) }));
}

function listPaymentRequests() {
  return mockApi.history.post.filter(({ url }) => url === '/payments');
}

function listPaymentTokens() {
  return listPaymentRequests().map(({ headers }) => headers.Authorization);
}

function mockHome(openOrders) {
  mockApi.onGet('/home').reply(200, createHome({ orders: { hasOrders: true, openOrders } }));
}

describe('queue ownership', () => {
  test('on a shared phone an entry is sent only by the user who made it', async () => {
    mockApi.onPost('/payments').reply(201, {});
    await storeEntries(PAYMENT_ENTRY);
    const app = await renderApp({ url: '/account', isOnline: false });
    await pressText('Sign out');
    await screen.findByText(/^1 unsent change will stay on this phone/);
    await pressText('Yes, sign out');
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
    await setOnline(true);

    await signInAs('manager');
    await signInAs('owner');

    await waitFor(() => expect(listPaymentTokens()).toEqual(['Bearer owner-token']));
  });

  test('a 401 keeps the queue until the same user signs in again', async () => {
    mockApi.onPost('/payments').replyOnce(401, { code: 'unauthorized' });
    mockApi.onPost('/payments').replyOnce(201, {});
    await storeEntries(PAYMENT_ENTRY);
    const app = await renderApp({ url: '/sync', isOnline: false });
    await setOnline(true);
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));

    await signInAs('owner');

    await waitFor(() =>
      expect(listPaymentTokens()).toEqual(['Bearer test-token', 'Bearer owner-token']),
    );
  });

  test('switching company with entries asks first', async () => {
    const items = [{ companyId: 'company-2', companyName: 'Harbour Rims', role: 'owner' }];
    mockApi.onGet('/me/memberships').reply(200, { items });
    await storeEntries({ ...ORDER_ENTRY, rejection: REJECTION });
    await renderApp({ url: '/account' });

    await pressText('Switch');

    expect(await screen.findByText('Switch workshop?')).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });
});

describe('Waiting to sync', () => {
  test('discarding an order sends its payment for the client', async () => {
    mockApi.onPost('/payments').reply(201, {});
    await storeEntries({ ...ORDER_ENTRY, rejection: REJECTION }, PAYMENT_ENTRY);
    await renderApp({ url: '/sync' });

    await pressText('Discard');
    await screen.findByText('The €420 you took is kept');
    await pressText('Yes, discard it');

    await screen.findByText('Everything is synced');
    expect(JSON.parse(listPaymentRequests()[0].data)).toMatchObject({
      amount: 42_000,
      orderDiscarded: true,
    });
  });

  test('Retry sends a rejected entry again', async () => {
    mockApi.onPost('/payments').reply(201, {});
    await storeEntries({ ...PAYMENT_ENTRY, rejection: REJECTION });
    await renderApp({ url: '/sync' });

    await pressText('Retry');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  test('the banner reports an entry that stays queued while online', async () => {
    mockApi.onPost('/payments').reply(503);
    await storeEntries(PAYMENT_ENTRY);
    await renderApp({ url: '/more' });

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });
});

describe('figures', () => {
  test('the Active chip counts a queued order', async () => {
    mockHome([]);
    mockApi.onGet('/order-counts').reply(200, { active: 0, unpaid: 0 });
    mockApi.onPost('/orders').reply(503);
    await storeEntries(ORDER_ENTRY);
    await renderApp({ url: '/orders' });

    expect(await screen.findByText('Active 1')).toBeOnTheScreen();
  });

  test('a queued issue marks the client’s balance as not final', async () => {
    mockApi.onGet('/clients/client-1').reply(200, CLIENT);
    mockApi.onPost().reply(503);
    await storeEntries({
      id: 'event-1',
      type: 'changeStage',
      order: ORDER,
      request: { from: 'ready', to: 'issued' },
      preview: { event: { at: AT } },
    });
    await renderApp({ url: '/clients/client-1' });

    expect(await screen.findByText('Balance and points aren’t final')).toBeOnTheScreen();
  });
});

describe('prefetch', () => {
  const getCachedCard = (orderId) => queryClient.getQueryData(getOrderKey(orderId));

  test('a slow response does not overwrite a newer card', async () => {
    let resolveResponse;
    mockApi
      .onGet('/open-orders')
      .reply(() => new Promise((resolve) => (resolveResponse = resolve)));
    await renderApp({ url: '/more' });
    await waitFor(() => expect(resolveResponse).toBeDefined());
    queryClient.setQueryData(getOrderKey('order-1'), { ...ORDER, stage: 'issued' });

    resolveResponse([200, { items: [ORDER, { ...ORDER, id: 'order-2' }] }]);

    await waitFor(() => expect(getCachedCard('order-2')).toBeDefined());
    expect(getCachedCard('order-1').stage).toBe('issued');
  });

  test('an order that appears on Home later gets its card', async () => {
    mockHome([]);
    mockApi.onGet('/open-orders').reply(200, { items: [] });
    mockApi.onGet('/orders/order-1').reply(200, ORDER);
    await renderApp({ url: '/more' });

    mockHome([ORDER]);
    await act(() => queryClient.refetchQueries({ queryKey: ['home'] }));

    await waitFor(() => expect(getCachedCard('order-1')).toMatchObject({ number: 1042 }));
  });
});
