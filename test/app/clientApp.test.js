import { fireEvent, screen } from '@testing-library/react-native';

import { describeBranch } from '../../src/components/clientApp/clientText';
import { createClientHome, createHome } from '../support/home';
import { createBranch, createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const TIMESTAMP = '2025-03-03T10:00:00+01:00';
const ORDER = {
  id: 'order-1',
  number: 1042,
  stage: 'ready',
  branchId: 'branch-1',
  wheelCount: 4,
  diameter: 18,
  total: 30000,
  paid: 12000,
  balance: 18000,
  discount: 0,
  pointsUsed: 0,
  createdAt: TIMESTAMP,
  stageChangedAt: TIMESTAMP,
  lines: [{ name: 'Powder coating', qty: 4, price: 7500 }],
  payments: [{ id: 'payment-1', kind: 'payment', method: 'card', amount: 12000, at: TIMESTAMP }],
  photos: [],
  history: [],
};

function renderClientApp({ home, ...options } = {}) {
  mockApi.onGet('/client-home').reply(200, createClientHome(home));
  return renderApp({ role: 'client', url: '/my', ...options });
}

function renderOrder(overrides) {
  mockApi.onGet('/orders/order-1').reply(200, { ...ORDER, ...overrides });
  return renderClientApp({ url: '/my/orders/order-1' });
}

describe('routing', () => {
  test.each(['/', '/orders/order-1'])('a client who opens %s lands on /my', async (url) => {
    const view = await renderClientApp({ url });

    await screen.findByText('Ready when you are');

    expect(view.getPathname()).toBe('/my');
    expect(mockApi.history.get.map((request) => request.url)).not.toContain('/home');
  });

  test('an employee who opens /my lands on the staff Home', async () => {
    mockApi.onGet('/home').reply(200, createHome());
    const view = await renderApp({ url: '/my' });

    await screen.findByText(/, Olivia/);

    expect(view.getPathname()).toBe('/');
  });

  test('an owner who switches to a workshop where they are a client lands on /my', async () => {
    const membership = { companyId: 'company-2', companyName: 'Rim Lab', role: 'client' };
    mockApi.onGet('/me/memberships').reply(200, { items: [membership], nextCursor: null });
    mockApi
      .onPost('/companies/switch')
      .reply(200, { token: 'client-token', ...createProfile({ role: 'client' }) });
    const view = await renderClientApp({ role: 'owner', url: '/account' });

    fireEvent.press(await screen.findByRole('button', { name: 'Switch to Rim Lab' }));
    await screen.findByText('Ready when you are');

    expect(view.getPathname()).toBe('/my');
  });

  test('tabs and Home cards follow the sections', async () => {
    await renderClientApp({
      profile: createProfile({ role: 'client', sections: ['storage'] }),
      home: { activeOrders: null, upcomingAppointments: null, loyaltyPoints: null },
    });

    await screen.findByText('Find us');

    expect(screen.getByLabelText('Storage')).toBeOnTheScreen();
    expect(screen.queryByText(/My orders|Loyalty|Book/)).toBeNull();
  });
});

describe('Home', () => {
  test('an active order opens offline with its amount due', async () => {
    await renderClientApp({ home: { activeOrders: [ORDER] } });
    const card = await screen.findByText('Your wheels are ready');
    await setOnline(false);

    fireEvent.press(card);

    expect(await screen.findByTestId('footer-amount')).toHaveTextContent('Left to pay€180');
  });

  test('My orders lists Home’s active orders offline', async () => {
    await renderClientApp({ home: { activeOrders: [ORDER] } });
    await screen.findByText('Your wheels are ready');
    await setOnline(false);

    fireEvent.press(screen.getByLabelText('My orders'));

    expect(await screen.findByText('Order #1042')).toBeOnTheScreen();
  });

  test.each([
    [4500, 'You owe €45', 'Order issued'],
    [-4500, 'You have prepaid €45', 'Order overpaid'],
  ])('a balance of %i opens the statement', async (balance, title, expectedEntryTitle) => {
    const entry = { sequence: 1, kind: 'orderIssued', amount: balance, balance, at: TIMESTAMP };
    mockApi.onGet('/clients/client-1/statement').reply(200, { items: [entry], nextCursor: null });
    await renderClientApp({ home: { balance } });

    fireEvent.press(await screen.findByText(title));

    expect(await screen.findByText(expectedEntryTitle)).toBeOnTheScreen();
  });
});

describe('order', () => {
  test('a stage that was stepped back from is upcoming and has no time', async () => {
    await renderOrder({ stage: 'inRepair', history: [{ to: 'painting', at: TIMESTAMP }] });

    expect(await screen.findByLabelText('Painting, upcoming')).toBeOnTheScreen();
  });

  test('a cancelled order lists only the stages that it reached', async () => {
    await renderOrder({
      stage: 'cancelled',
      history: [{ from: 'inRepair', to: 'cancelled', at: TIMESTAMP }],
    });

    expect(await screen.findByText('Repair')).toBeOnTheScreen();
    expect(screen.queryByText('Painting')).toBeNull();
  });

  test('a payment is listed without a link to the staff screen', async () => {
    await renderOrder();

    expect(await screen.findByText('Card')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Card/ })).toBeNull();
  });
});

test.each([
  ['2027-01-07T23:30:00Z', 'Riverside, opens today at 09:00'],
  ['2027-01-08T08:00:00Z', 'Riverside, open until 18:00'],
  ['2027-01-08T17:00:00Z', 'Riverside, opens Monday at 09:00'],
  ['2027-01-10T12:00:00Z', 'Riverside, opens tomorrow at 09:00'],
])('opening hours at %s use the branch’s time', (now, expected) => {
  expect(describeBranch(createBranch(), new Date(now))).toBe(expected);
});
