import { screen, waitFor } from '@testing-library/react-native';

import { groupDaysIntoBars } from '../../src/components/money/chartBars';
import { addDaysToIsoDate, getBranchToday } from '../../src/utils/dates';
import { getPeriodError } from '../../src/utils/periods';
import { pressButton } from '../support/interactions';
import { createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const EMPTY_PAGE = { items: [], nextCursor: null };
const PAYMENT = {
  id: 'payment-1',
  kind: 'payment',
  clientId: 'client-1',
  clientName: 'Daniel Kim',
  orderId: null,
  amount: 5000,
  method: 'card',
  hasConflict: true,
  receivedByName: 'Anna Novak',
  at: '2027-01-08T10:00:00+01:00',
};

function renderMoney(options) {
  mockApi.onGet('/payments').reply(200, { ...EMPTY_PAGE, items: [PAYMENT] });
  mockApi.onGet('/payments/payment-1').reply(200, PAYMENT);
  mockApi.onGet('/money-summary').reply(200, {
    received: 5000,
    refunded: 0,
    byMethod: { cash: 0, card: 5000, transfer: 0 },
    days: [],
  });
  return renderApp({ url: '/money?tab=payments', ...options });
}

test.each([
  [7, 7, 100],
  [31, 31, 100],
  [60, 9, 700],
  [365, 12, 3100],
])('%i days make %i bars, and the first sums to %i', (dayCount, barCount, firstAmount) => {
  const days = Array.from({ length: dayCount }, (_, index) => ({
    date: addDaysToIsoDate('2027-01-01', index),
    amount: 100,
  }));

  const { bars } = groupDaysIntoBars(days);

  expect(bars).toHaveLength(barCount);
  expect(bars[0].amount).toBe(firstAmount);
});

test('today follows the offset of the branch', () => {
  expect(getBranchToday({ utcOffsetMinutes: 60 }, new Date('2026-12-31T23:30:00Z'))).toBe(
    '2027-01-01',
  );
});

test.each([
  ['2026-12-31', 'The first day must not be after the last day'],
  ['2028-01-01', null],
  ['2028-01-02', 'Choose a period of up to one year'],
])('a period from 2027-01-01 to %s has the error %p', (to, expectedError) => {
  expect(getPeriodError({ from: '2027-01-01', to })).toBe(expectedError);
});

test('a method opens its payments', async () => {
  await renderMoney();

  await pressButton('Card: €50');

  await screen.findByText('Received by card');
  expect(mockApi.history.get.map(({ params }) => params?.method)).toContain('card');
});

test('a technician has no Balances segment', async () => {
  await renderMoney({ profile: createProfile({ role: 'technician', sections: ['money'] }) });

  await screen.findByText(/Received by you/);
  expect(screen.queryByText('Balances')).toBeNull();
});

test('a flagged payment without an order can be kept', async () => {
  mockApi.onPost().reply(200, PAYMENT);
  await renderMoney({ url: '/money/payments/payment-1' });

  await pressButton('Keep');
  await pressButton('Yes, keep it');

  await screen.findByText('Payment kept');
  expect(mockApi.history.post[0].url).toBe('/payments/payment-1/keep');
});

test('a debt payment recorded offline is listed for sync and sent after reconnecting', async () => {
  mockApi
    .onGet('/clients/client-1')
    .reply(200, { id: 'client-1', name: 'Daniel Kim', balance: 5000, vehicles: [] });
  mockApi.onGet('/clients/client-1/statement').reply(200, EMPTY_PAGE);
  mockApi.onPost('/payments').reply(201, PAYMENT);
  await renderApp({ url: '/clients/client-1/statement' });
  await pressButton('Record payment');
  await setOnline(false);

  await pressButton('Record €50 in cash');
  await pressButton('View');
  await screen.findByText('Payment of €50 in cash');
  await setOnline(true);

  await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
  expect(JSON.parse(mockApi.history.post[0].data)).toMatchObject({
    clientId: 'client-1',
    branchId: 'branch-1',
    amount: 5000,
  });
});
