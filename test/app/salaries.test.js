import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const DRAFT = {
  id: 'period-1',
  employeeId: 'user-technician',
  employeeName: 'Tom Becker',
  employeeRole: 'technician',
  from: '2027-01-01',
  to: '2027-01-31',
  base: 120_000,
  piece: 15_000,
  pieceRatePct: 15,
  orderCount: 2,
  orderTotal: 100_000,
  bonus: 0,
  deduction: 0,
  total: 135_000,
  status: 'draft',
  paidAt: null,
  isFuture: false,
  adjustments: [],
};
const PAID = { ...DRAFT, status: 'paid', paidAt: '2027-01-31T10:00:00+01:00' };
const CARRIED_ORDER = {
  id: 'order-1',
  number: 1042,
  clientName: 'Clara Jensen',
  total: 40_000,
  issuedAt: '2026-12-31T17:00:00+01:00',
  isCarriedOver: true,
};

function mockPeriods(periods) {
  mockApi.onGet('/salary-periods').reply(200, { items: periods, nextCursor: null });
}

function renderSalaries(periods, options) {
  mockPeriods(periods);
  return renderApp({ url: '/salaries', ...options });
}

function renderDetails() {
  mockApi.onGet('/salary-periods/period-1').reply(200, DRAFT);
  mockApi
    .onGet('/salary-periods/period-1/orders')
    .reply(200, { items: [CARRIED_ORDER], nextCursor: null });
  return renderApp({ url: '/salaries/period-1', role: 'manager' });
}

test('Left to pay sums the drafts only', async () => {
  await renderSalaries([DRAFT, { ...DRAFT, id: 'period-2' }, { ...PAID, id: 'period-3' }]);

  expect(await screen.findByText('€2,700')).toBeOnTheScreen();
});

test.each([
  ['manager', 'a draft', DRAFT],
  ['technician', 'a draft', DRAFT],
  ['owner', 'a paid period', PAID],
  ['owner', 'a future month', { ...DRAFT, isFuture: true }],
])('the %s cannot pay %s', async (role, _description, period) => {
  await renderSalaries([period], { role });

  expect(await screen.findByText('Piece rate · 15% of 2 orders')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark paid' })).toBeNull();
});

test('the stepper stops one month ahead', async () => {
  await renderSalaries([]);

  await pressButton('Next month');

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('a draft that changed asks to confirm its new total', async () => {
  mockApi.onPost('/salary-periods/period-1/pay').reply(409, { code: 'salary_changed' });
  await renderSalaries([DRAFT]);
  await pressButton('Mark paid');
  mockPeriods([{ ...DRAFT, total: 140_000 }]);

  await pressButton('Mark €1,350 paid');

  expect(JSON.parse(mockApi.history.post[0].data)).toEqual({ expectedTotal: 135_000 });
  expect(await screen.findByRole('button', { name: 'Mark €1,400 paid' })).toBeOnTheScreen();
  expect(screen.getByText(/This salary has changed/)).toBeOnTheScreen();
});

test('the first draft with a nonzero total starts expanded', async () => {
  await renderSalaries([{ ...DRAFT, id: 'period-2', total: 0 }, DRAFT]);

  expect(await screen.findByLabelText('Total €1,350')).toBeOnTheScreen();
});

test('paying a draft expands the next draft', async () => {
  const nextDraft = { ...DRAFT, id: 'period-2', employeeName: 'Lena Fox', total: 90_000 };
  mockApi.onPost('/salary-periods/period-1/pay').reply(200, PAID);
  await renderSalaries([DRAFT, nextDraft]);
  await pressButton('Mark paid');
  mockPeriods([PAID, nextDraft]);

  await pressButton('Mark €1,350 paid');

  expect(await screen.findByLabelText('Total €900')).toBeOnTheScreen();
});

test('the banner counts last month’s drafts that have something to pay', async () => {
  await renderSalaries([
    DRAFT,
    { ...DRAFT, id: 'period-2', total: 0 },
    { ...PAID, id: 'period-3' },
  ]);

  expect(await screen.findByText(/^1 employee not yet paid for /)).toBeOnTheScreen();
});

test('an adjustment needs a reason', async () => {
  await renderSalaries([DRAFT]);
  await pressButton('Adjust');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '40');

  await pressButton('Add bonus');

  expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

test('paying is disabled offline, with the reason', async () => {
  await renderSalaries([DRAFT]);
  await screen.findByText('Tom Becker');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Mark paid' })).toBeDisabled();
  expect(screen.getByText('Salaries can’t be changed offline')).toBeOnTheScreen();
});

test('a carried-over order names the month that was already paid', async () => {
  await renderDetails();

  expect(await screen.findByText(/Carried over: December 2026 was already paid/)).toBeOnTheScreen();
});

test('orders outside a manager’s branches are counted', async () => {
  await renderDetails();

  expect(await screen.findByText('Includes 1 order from other branches')).toBeOnTheScreen();
});
