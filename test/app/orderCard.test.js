import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import * as calls from '../../src/services/calls';
import { setLastPaymentMethod } from '../../src/stores/paymentMethodStore';
import { fakeSocket } from '../support/fakeSocket';
import { createBranch, createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const AT = '2027-01-04T10:00:00+01:00';
const CLIENT = { id: 'client-1', phone: '+442079460123', balance: 0, loyaltyPoints: 46 };

function createEvent(kind, fields) {
  return { id: `event-${kind}`, kind, userName: 'Anna Novak', at: AT, ...fields };
}

const ORDER = {
  id: 'order-1',
  number: 1042,
  version: 1,
  stage: 'inRepair',
  stageChangedAt: AT,
  branchId: 'branch-1',
  client: CLIENT,
  clientId: CLIENT.id,
  clientName: 'Daniel Kim',
  clientPhone: CLIENT.phone,
  wheelCount: 4,
  diameter: 19,
  lines: [{ name: 'Powder coating', qty: 4, price: 115_000 }],
  discount: 0,
  pointsUsed: 0,
  total: 460_000,
  paid: 0,
  balance: 460_000,
  payments: [],
  history: [createEvent('created')],
};

const CANCELLED_FIELDS = {
  stage: 'cancelled',
  balance: 0,
  client: { ...CLIENT, balance: -20_000 },
  history: [
    createEvent('stageChanged', { from: 'received', to: 'cancelled' }),
    createEvent('movedToBalance', { amount: 20_000 }),
  ],
};

async function renderCard(orderFields, options) {
  mockApi.onGet('/orders/order-1').reply(200, { ...ORDER, ...orderFields });
  mockApi.onPost('/payments').reply(201, {});
  await renderApp({ url: '/orders/order-1', ...options });
  await screen.findByText('Order #1042');
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function enterAmount(buttonName, text) {
  await pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText('Amount'), text);
}

function listPostBodies() {
  return mockApi.history.post.map(({ data }) => JSON.parse(data));
}

beforeEach(() => setLastPaymentMethod('cash'));

test.each(['Payment', 'Technician: Not assigned', 'Edit', 'More actions'])(
  'a technician has no %s button',
  async (name) => {
    await renderCard({}, { role: 'technician' });

    expect(screen.queryByRole('button', { name })).toBeNull();
  },
);

test('an order outside the selected branch names its own branch', async () => {
  const branches = [createBranch(), createBranch({ id: 'branch-2', name: 'Airport' })];

  await renderCard({ branchId: 'branch-2' }, { profile: createProfile({ branches }) });

  expect(screen.getByText('Airport')).toBeOnTheScreen();
});

test('a technician with the money section can record a payment', async () => {
  await renderCard(
    {},
    { profile: createProfile({ role: 'technician', sections: ['orders', 'money'] }) },
  );

  expect(screen.getByRole('button', { name: 'Payment' })).toBeOnTheScreen();
});

test('Call opens the dialer with the client’s number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderCard();

  await pressButton('Call the client');

  expect(openUrl).toHaveBeenCalledWith('tel:+442079460123');
});

test.each([
  ['manager', [[{ chatId: 'chat-1', title: 'Daniel Kim', isVideo: false }]], []],
  ['technician', [], [['tel:+442079460123']]],
])(
  'Call by a %s is in-app only for a member of the client’s chat',
  async (role, expectedCalls, expectedUrls) => {
    const startCall = jest.spyOn(calls, 'startCall').mockReset().mockResolvedValue();
    const openUrl = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue();
    mockApi
      .onPost('/chats')
      .reply(200, { id: 'chat-1', title: 'Daniel Kim', memberIds: ['user-client'] });
    await renderCard({ client: { ...CLIENT, userId: 'user-client' } }, { role });
    await fakeSocket.open();

    await pressButton('Call the client');

    expect(startCall.mock.calls).toEqual(expectedCalls);
    expect(openUrl.mock.calls).toEqual(expectedUrls);
  },
);

test('a double tap offline queues one stage change', async () => {
  await renderCard();
  await setOnline(false);

  await pressButton('To painting');
  await pressButton('To quality check');

  expect(within(screen.getByTestId('order-history')).getAllByText('Waiting to send')).toHaveLength(
    1,
  );
});

test('a conflicting payment is flagged', async () => {
  await renderCard({
    payments: [
      {
        id: 'payment-1',
        amount: 20_000,
        method: 'card',
        hasConflict: true,
        at: '2027-03-12T17:00:00+01:00',
      },
    ],
  });

  expect(screen.getByRole('alert', { name: 'Payments to check' })).toHaveTextContent(
    /€200 by card/,
  );
});

test('an amount with a space and a decimal comma is recorded in minor units', async () => {
  await renderCard();

  await enterAmount('Payment', '1 250,50');
  await pressButton('Record €1,250.50 in cash');

  await waitFor(() => expect(listPostBodies()).toMatchObject([{ amount: 125_050 }]));
});

test.each([
  ['12,5,0', 'Enter a number, like 1250.50'],
  ['0', 'Enter an amount above zero'],
])('the amount %s gets an inline error', async (text, expectedMessage) => {
  await renderCard();

  await enterAmount('Payment', text);
  await pressButton('Record payment');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('keeping a surplus records the whole amount', async () => {
  await renderCard();

  await enterAmount('Payment', '5000');
  await pressButton('Keep €400 as prepayment');

  await waitFor(() => expect(listPostBodies()).toMatchObject([{ amount: 500_000 }]));
});

test('the next payment starts with the last method', async () => {
  await renderCard();
  await enterAmount('Payment', '100');
  fireEvent.press(screen.getByRole('radio', { name: 'Card' }));
  await pressButton('Record €100 by card');
  await screen.findByText('Recorded €100 by card');

  await pressButton('Payment');

  expect(await screen.findByRole('button', { name: /^Record €4,\d00 by card$/ })).toBeOnTheScreen();
});

test('a refund retry reuses the id of the first attempt', async () => {
  mockApi.onPost('/refunds').replyOnce(503, {});
  mockApi.onPost('/refunds').replyOnce(201, { amount: 20_000, method: 'cash' });
  await renderCard(CANCELLED_FIELDS);

  await pressButton('Refund');
  await pressButton('Refund €200 in cash');
  await pressButton('Retry');

  await screen.findByText('Refunded €200 in cash');
  const [firstRequest, secondRequest] = listPostBodies();
  expect(secondRequest.id).toBe(firstRequest.id);
});

test('a refund is limited to the prepayment that other debts left', async () => {
  await renderCard({ ...CANCELLED_FIELDS, client: { ...CLIENT, balance: -5000 } });

  await enterAmount('Refund', '200');
  await pressButton('Refund €200 in cash');

  expect(await screen.findByText('You can refund up to €50')).toBeOnTheScreen();
});

test('a refund is disabled offline', async () => {
  await renderCard(CANCELLED_FIELDS);
  await setOnline(false);

  await pressButton('Refund');

  expect(await screen.findByRole('button', { name: 'Refund €200 in cash' })).toBeDisabled();
});

test('an order outside the user’s scope is reported as not available', async () => {
  mockApi.onGet('/orders/order-1').reply(404, { code: 'not_found' });

  await renderApp({ url: '/orders/order-1' });

  expect(await screen.findByText('Order not available')).toBeOnTheScreen();
});
