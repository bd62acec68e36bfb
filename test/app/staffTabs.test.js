import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createHome } from '../support/home';
import { createBranch, createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const ORDER = {
  id: 'order-1',
  number: 7,
  stage: 'ready',
  branchId: 'branch-1',
  clientName: 'Marta Novak',
  wheelCount: 4,
  diameter: 18,
  total: 30_000,
  paid: 12_000,
  balance: 18_000,
  createdAt: '2027-01-04T09:00:00+01:00',
  stageChangedAt: '2027-01-05T09:00:00+01:00',
};
const INVITE = {
  code: 'K7M2Q9XA',
  role: 'technician',
  branchIds: ['branch-1'],
  expiresAt: '2027-01-15T09:00:00Z',
};

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function mockHome(openOrders, setup = null) {
  mockApi
    .onGet('/home')
    .reply(200, createHome({ orders: { hasOrders: openOrders.length > 0, openOrders }, setup }));
}

describe('Home', () => {
  test('a new owner sees the empty state and the checklist', async () => {
    mockHome([], { hasServices: false, hasTeam: false });
    await renderApp();

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('a ready order shows its balance', async () => {
    mockHome([ORDER]);
    await renderApp();

    expect(await screen.findByText('€180 due')).toBeOnTheScreen();
  });

  test('a technician’s work list starts with the earliest due date', async () => {
    const order = { ...ORDER, stage: 'painting', technicianId: 'user-technician' };
    mockHome([order, { ...order, id: 'order-2', number: 6, dueAt: '2027-01-06T17:00:00+01:00' }]);
    await renderApp({ role: 'technician' });

    const [firstRow] = await screen.findAllByTestId('order-row');
    expect(firstRow).toHaveTextContent(/#6/);
  });
});

describe('Orders, while the next list loads', () => {
  beforeEach(async () => {
    mockApi.onGet('/orders').replyOnce(200, { items: [ORDER], nextCursor: null });
    mockApi.onGet('/orders').reply(() => new Promise(() => {}));
    const branches = [createBranch(), createBranch({ id: 'branch-2', name: 'Airport' })];
    await renderApp({ url: '/orders', profile: createProfile({ branches }) });
    await screen.findByText('#7 Marta Novak');
  });

  test('a search keeps the previous rows', async () => {
    await fillField('Client, phone, plate or number', 'kim');
    await screen.findByText('Searching active and past orders');

    expect(screen.getByText('#7 Marta Novak')).toBeOnTheScreen();
  });

  test('a branch switch replaces the rows with a skeleton', async () => {
    await pressButton('Branch: Riverside');
    fireEvent.press(await screen.findByText('Airport'));

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('#7 Marta Novak')).toBeNull();
  });
});

describe('More and settings', () => {
  test('a manager has no settings rows', async () => {
    await renderApp({ url: '/more', role: 'manager' });

    expect(await screen.findByText('Anna Novak')).toBeOnTheScreen();
    expect(screen.queryByText('Settings')).toBeNull();
  });

  test('a confirmed sign-out opens sign-in', async () => {
    const app = await renderApp({ url: '/account' });
    await pressButton(/Sign out/);
    await pressButton('Yes, sign out');

    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  });

  test('a negative starter price is rejected at its field', async () => {
    mockApi.onGet('/services').reply(200, { items: [], nextCursor: null });
    await renderApp({ url: '/settings/common-services' });
    await fillField('Polishing price', '-5');
    await pressButton('Add 1 service');

    expect(await screen.findByText('The amount can’t be negative')).toBeOnTheScreen();
  });

  test('the loyalty example follows the typed rate', async () => {
    await renderApp({ url: '/settings/loyalty' });
    await fillField('Points earned', '7,55');

    expect(await screen.findByText('75 points')).toBeOnTheScreen();
  });

  test('loyalty rates are saved as numbers', async () => {
    mockApi.onPatch('/company').reply(200, {});
    await renderApp({ url: '/settings/loyalty' });
    await fillField('Payable with points', '12,5');
    await pressButton('Save rates');

    await waitFor(() => expect(mockApi.history.patch).toHaveLength(1));
    expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({
      loyaltyEarnPct: 5,
      loyaltyMaxRedeemPct: 12.5,
    });
  });

  test('an invite needs a branch', async () => {
    await renderApp({ url: '/settings/invite' });
    fireEvent.press(await screen.findByRole('checkbox'));
    await pressButton('Create invite code');

    expect(await screen.findByText('Choose at least one branch')).toBeOnTheScreen();
  });

  test('a shared invite contains its code', async () => {
    mockApi.onPost('/invites').reply(201, INVITE);
    const { adapters } = await renderApp({ url: '/settings/invite' });
    await pressButton('Create invite code');
    await pressButton('Share invite');

    await waitFor(() =>
      expect(adapters.share.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M2Q9XA')),
    );
  });
});

describe('due dates', () => {
  const createOrderDueIn = (delayMs) => ({
    ...ORDER,
    stage: 'painting',
    dueAt: new Date(Date.now() + delayMs).toISOString(),
  });

  test('the Late counter on Home opens the late orders with their delay', async () => {
    const order = createOrderDueIn(-48 * 3_600_000);
    mockHome([order]);
    mockApi
      .onGet('/orders')
      .reply(({ params }) => [
        200,
        { items: params.due === 'late' ? [order] : [], nextCursor: null },
      ]);
    await renderApp();
    await pressButton('Late, 1 order');

    expect(await screen.findByText('2 days late')).toBeOnTheScreen();
  });

  test.each([true, false])(
    'an order enters the Late list when dueAt passes, with isOnline=%s',
    async (isOnline) => {
      const order = createOrderDueIn(3_600_000);
      const listLateOrders = () => (Date.now() > Date.parse(order.dueAt) ? [order] : []);
      mockHome([order]);
      mockApi.onGet('/orders').reply(() => [200, { items: listLateOrders(), nextCursor: null }]);
      await renderApp({ url: '/orders?view=late' });
      await screen.findByText('Late 0');
      await setOnline(isOnline);

      jest.setSystemTime(Date.parse(order.dueAt) + 1);
      await act(() => jest.advanceTimersByTimeAsync(30_000));

      expect(await screen.findByText('#7 Marta Novak')).toBeOnTheScreen();
      expect(screen.getByText('Late 1')).toBeOnTheScreen();
    },
  );
});
