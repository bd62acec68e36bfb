import { act, fireEvent, screen } from '@testing-library/react-native';

import { recordPayment } from '../../src/services/orders/orderWrites';
import { formatRecentDay } from '../../src/utils/dates';
import { createCash, createHome } from '../support/home';
import { pressButton } from '../support/interactions';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const TUESDAY = '2027-01-05T10:00:00+01:00';
const HANDOVER = {
  id: 'handover-1',
  employeeId: 'user-manager',
  employeeName: 'Anna Novak',
  amount: 400_000,
  status: 'pending',
  at: TUESDAY,
  countedAmount: null,
};

function listRequestBodies() {
  return mockApi.history.post.map(({ data }) => JSON.parse(data));
}

async function renderHome(overrides) {
  const cash = createCash({ amount: 64_000, paymentCount: 4, since: TUESDAY, ...overrides });
  mockApi.onGet('/home').reply(200, createHome({ cash }));
  await renderApp();
  await screen.findByText('Cash to hand over');
}

async function renderHandover(role, entries = []) {
  mockApi.onGet('/handovers/handover-1').reply(200, HANDOVER);
  mockApi.onGet('/cash-entries').reply(200, { items: entries, nextCursor: null });
  await renderApp({ url: '/cash/handovers/handover-1', role });
  await screen.findByText('From Anna Novak');
}

describe('cash card', () => {
  test.each([
    ['2027-01-06', 'yesterday'],
    ['2027-01-11', 'Tuesday'],
  ])('on %s the first payment’s day is "%s"', (today, expected) => {
    expect(formatRecentDay(TUESDAY, new Date(today))).toBe(expected);
  });

  test.each([{ amount: 0 }, { amount: -500 }, { hasConfirmer: false }])(
    'Hand over is absent for %j',
    async (overrides) => {
      await renderHome(overrides);

      expect(screen.queryByRole('button', { name: 'Hand over' })).toBeNull();
    },
  );

  test('a retry repeats the id and the expected amount', async () => {
    mockApi.onPost('/handovers').timeout();
    await renderHome();

    await pressButton('Hand over');
    await pressButton('Hand over €640');
    await pressButton('Hand over €640');

    const [firstBody, secondBody] = listRequestBodies();
    expect(firstBody).toEqual({ id: expect.any(String), expectedAmount: 64_000 });
    expect(secondBody).toEqual(firstBody);
  });

  test('an unsent cash payment is shown and blocks the handover', async () => {
    const order = { id: 'order-1', branchId: 'branch-1', clientId: 'client-1', paid: 0 };
    mockApi.onPost('/payments').reply(503);
    await renderHome();
    await setOnline(false);
    await act(() => recordPayment(order, { amount: 5000, method: 'cash' }));

    await setOnline(true);

    expect(screen.getByText('€50 more is waiting to send')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hand over' })).toBeDisabled();
  });
});

describe('handover screen', () => {
  test('an employee cannot confirm their own handover', async () => {
    await renderHandover('manager');

    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  test('a different counted amount is sent only with a note', async () => {
    mockApi.onPost('/handovers/handover-1/confirm').reply(200);
    await renderHandover('owner');
    await pressButton('Confirm');
    fireEvent.changeText(await screen.findByLabelText('Counted amount'), '3900');

    await pressButton('Confirm €3,900');
    await screen.findByText('Explain the difference');
    fireEvent.changeText(screen.getByLabelText('Note'), 'One note missing');
    await pressButton('Confirm €3,900');

    expect(listRequestBodies()).toEqual([{ countedAmount: 390_000, note: 'One note missing' }]);
  });

  test('the confirmation sheet can reject the handover', async () => {
    mockApi.onPost('/handovers/handover-1/reject').reply(200);
    await renderHandover('owner');
    await pressButton('Confirm');

    await pressButton('Reject instead');
    await pressButton('Reject handover');

    expect(mockApi.history.post.map(({ url }) => url)).toEqual(['/handovers/handover-1/reject']);
  });

  test('a rejection reports that a colleague decided first', async () => {
    mockApi.onPost('/handovers/handover-1/reject').reply(409, { code: 'handover_decided' });
    await renderHandover('owner');

    await pressButton('Reject');
    await pressButton('Reject handover');

    expect(await screen.findByText(/already confirmed or rejected/)).toBeOnTheScreen();
  });
});

test('a technician cannot open a colleague’s cash', async () => {
  await renderApp({ url: '/cash?employeeId=user-manager', role: 'technician' });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

test('a cash entry without an order opens its payment', async () => {
  const payment = { kind: 'payment', amount: 6000, at: TUESDAY, clientName: 'Daniel Kim' };
  const entry = { ...payment, id: 'entry-1', paymentId: 'payment-1', orderId: null };
  mockApi.onGet('/payments/payment-1').reply(200, { ...payment, id: 'payment-1', method: 'cash' });
  await renderHandover('owner', [entry]);

  await pressButton(/Daniel Kim/);

  expect(await screen.findByText('Received by')).toBeOnTheScreen();
});
