import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createClientDefaults } from '../../src/components/clients/clientSchemas';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const CLIENT = {
  id: 'client-1',
  name: 'Daniel Kim',
  phone: '+442079460123',
  email: null,
  loyaltyPoints: 46,
  orderCount: 3,
  orderDefaults: { vehicleId: 'vehicle-1', wheelCount: 4, diameter: 19 },
  vehicles: [{ id: 'vehicle-1', make: 'BMW 330i', plate: 'KL 482 RT' }],
};
const OTHER_CLIENT = {
  ...CLIENT,
  id: 'client-2',
  name: 'Eva Rossi',
  orderDefaults: null,
  vehicles: [],
};
const ORDER = {
  id: 'order-1',
  number: 7,
  version: 3,
  stage: 'received',
  branchId: 'branch-1',
  clientId: CLIENT.id,
  client: CLIENT,
  wheelCount: 4,
  diameter: 19,
  discount: 0,
  pointsUsed: 0,
  dueAt: null,
  lines: [{ serviceId: 'service-1', name: 'Coating', qty: 4, price: 14_000 }],
};
const SERVICES = [
  {
    id: 'service-1',
    name: 'Coating',
    price: 12_000,
    priceBands: [
      { minDiameter: 18, price: 14_000 },
      { minDiameter: 21, price: 18_000 },
    ],
    active: true,
  },
  { id: 'service-2', name: 'Delivery', price: 3000, pricingUnit: 'order', active: true },
];

function renderForm(url, order = ORDER) {
  const toPage = (items) => ({ items, nextCursor: null });
  mockApi.onGet('/clients').reply(200, toPage([CLIENT, OTHER_CLIENT]));
  mockApi.onGet('/clients/client-1').reply(200, CLIENT);
  mockApi.onGet('/services').reply(200, toPage(SERVICES));
  mockApi.onAny('/orders/order-1').reply(200, order);
  const renderNothing = () => null;
  return renderApp({
    url,
    routeOverrides: {
      '(staff)/orders/[id]/index': renderNothing,
      '(staff)/(tabs)/index': renderNothing,
    },
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function renderOrderWithLine() {
  await renderForm('/orders/new?clientId=client-1');
  await pressButton('Add Coating');
}

async function applyPoints(text) {
  await pressButton(/Discount and points/);
  fireEvent.changeText(await screen.findByLabelText('Loyalty points'), text);
  await pressButton('Apply');
}

test('a quantity follows the wheel count', async () => {
  await renderOrderWithLine();

  await pressButton('Decrease wheels');

  expect(screen.getByTestId('footer-amount')).toHaveTextContent('Total€420');
});

test('a manually changed quantity ignores the wheel count', async () => {
  await renderOrderWithLine();

  await pressButton('Decrease Coating');
  await pressButton('Increase wheels');

  expect(screen.getByLabelText('Coating: 3')).toBeOnTheScreen();
});

test('a service priced per order is charged once', async () => {
  await renderForm('/orders/new?clientId=client-1');

  await pressButton('Add Delivery');
  await pressButton('Increase wheels');

  expect(screen.getByTestId('footer-amount')).toHaveTextContent('Total€30');
});

test('a saved line priced per order ignores the wheel count', async () => {
  const lines = [{ serviceId: 'service-2', name: 'Delivery', qty: 1, price: 3000 }];
  await renderForm('/orders/order-1/edit', { ...ORDER, wheelCount: 1, lines });
  await screen.findByText('€30 per order');

  await pressButton('Increase wheels');

  expect(screen.getByLabelText('Delivery: 1')).toBeOnTheScreen();
});

test('a new line’s price follows the diameter offline', async () => {
  await renderOrderWithLine();
  await setOnline(false);

  await pressButton('21 inches');

  expect(screen.getByText('€180 each for 21″')).toBeOnTheScreen();
});

test('a typed price ignores the diameter', async () => {
  await renderOrderWithLine();
  await pressButton(/€140 each for 19″/);
  fireEvent.changeText(await screen.findByLabelText('Price each'), '100');
  await pressButton('Apply');

  await pressButton('21 inches');

  expect(screen.getByTestId('footer-amount')).toHaveTextContent('Total€400');
});

test('a saved line’s price changes only when the suggestion is accepted', async () => {
  await renderForm('/orders/order-1/edit');
  await screen.findByText('€140 each for 19″');

  await pressButton('21 inches');
  expect(screen.getByTestId('footer-amount')).toHaveTextContent('Total€560');

  await pressButton('Use €180 for 21″');
  expect(screen.getByTestId('footer-amount')).toHaveTextContent('Total€720');
});

test('changing the client keeps the lines and drops the vehicle', async () => {
  await renderOrderWithLine();

  await pressButton('Change client');
  await pressButton(/Eva Rossi/);

  expect(screen.getByLabelText('Coating: 4')).toBeOnTheScreen();
  expect(screen.queryByText(/BMW 330i/)).toBeNull();
});

test('a percentage sets the discount from the subtotal', async () => {
  await renderOrderWithLine();

  await pressButton(/Discount and points/);
  await pressButton('15% off');
  await pressButton('Apply');

  expect(screen.getByTestId('footer-amount')).toHaveTextContent('Total€476');
});

test('points above the limit are refused', async () => {
  await renderOrderWithLine();

  await applyPoints('47');

  expect(await screen.findByText('This order can use up to 46 points')).toBeOnTheScreen();
});

test('points are not spent offline', async () => {
  await renderOrderWithLine();
  await applyPoints('10');
  await setOnline(false);

  await act(async () => fireEvent.press(screen.getByText('Save order', { hidden: true })));

  expect(
    await screen.findByText('Points can only be changed with a connection', { hidden: true }),
  ).toBeOnTheScreen();
});

test('the offline search filters recent clients', async () => {
  await renderForm('/orders/new');
  await screen.findByText('Eva Rossi');
  await setOnline(false);

  fireEvent.changeText(screen.getByLabelText('Client name, phone or plate'), 'kl482');

  await waitFor(() => expect(screen.queryByText('Eva Rossi')).not.toBeOnTheScreen());
  expect(screen.getByText('Daniel Kim')).toBeOnTheScreen();
});

test('leaving a changed form asks for confirmation', async () => {
  await renderOrderWithLine();

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('an edit sends only the changed values and the version', async () => {
  await renderForm('/orders/order-1/edit');

  await pressButton('20 inches');
  await pressButton('Save changes');

  await waitFor(() => expect(mockApi.history.patch).toHaveLength(1));
  expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({
    diameter: 20,
    version: 3,
    editId: expect.any(String),
    at: expect.any(String),
  });
});

test('an issued order is not editable', async () => {
  await renderForm('/orders/order-1/edit', { ...ORDER, stage: 'issued' });

  expect(await screen.findByText('This order can’t be edited')).toBeOnTheScreen();
});

test.each([
  ['eva rossi', { name: 'Eva Rossi' }],
  ['eva@example.com', { name: '', email: 'eva@example.com' }],
  ['020 7946 0123', { name: '', phone: { number: '020 7946 0123' } }],
  ['KLM-4821', { name: '', phone: { number: '' } }],
])('search text %s prefills the matching client field', (searchText, expected) => {
  expect(createClientDefaults(searchText)).toMatchObject(expected);
});
