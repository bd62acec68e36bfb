import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const VEHICLE = { id: 'vehicle-1', clientId: 'client-1', make: 'BMW 330i', plate: 'KLM-4821' };
const DANIEL = {
  id: 'client-1',
  userId: null,
  name: 'Daniel Kim',
  phone: '+442079460123',
  email: 'daniel@example.com',
  balance: 18_000,
  loyaltyPoints: 46,
  orderCount: 0,
  orderDefaults: null,
  vehicles: [VEHICLE, { ...VEHICLE, id: 'vehicle-2', make: 'Fiat 500', plate: '' }],
};
const EVA = {
  ...DANIEL,
  id: 'client-2',
  userId: 'user-eva',
  name: 'Eva Rossi',
  phone: null,
  email: 'eva@example.com',
  balance: -5000,
  vehicles: [],
};
const ENTRY = {
  id: 'entry-1',
  kind: 'spent',
  points: -10,
  orderNumber: 7,
  at: '2027-03-12T17:00:00+01:00',
};

function renderClients(url, options) {
  const lists = {
    '/clients': [DANIEL, EVA],
    '/vehicles': [VEHICLE],
    '/loyalty-entries': [ENTRY],
    '/orders': [],
    '/services': [],
  };
  for (const [path, items] of Object.entries(lists)) {
    mockApi.onGet(path).reply(200, { items, nextCursor: null });
  }
  mockApi.onAny('/clients/client-1').reply(200, DANIEL);
  mockApi.onGet('/clients/client-2').reply(200, EVA);
  mockApi.onPost('/vehicles').reply(201, {});
  mockApi.onPatch('/vehicles/vehicle-1').reply(200, {});
  return renderApp({ url, routeOverrides: { '(staff)/(tabs)/index': () => null }, ...options });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openProfileOffline(name) {
  await renderClients('/clients');
  await screen.findByText(name);
  await setOnline(false);
  await pressButton(new RegExp(name));
}

async function submitKnownPlate() {
  await pressButton('Add vehicle');
  await fillField('Make and model', 'BMW');
  await fillField('Plate', 'klm 4821');
  await pressButton('Save vehicle');
}

function getRequestBodies(method) {
  return mockApi.history[method].map(({ data }) => JSON.parse(data));
}

test('the list marks debts and prepayments', async () => {
  await renderClients('/clients');

  expect(await screen.findByText('Owes €180')).toBeOnTheScreen();
  expect(screen.getByText('Prepaid €50')).toBeOnTheScreen();
});

test('the profile shows the loyalty balance and entries', async () => {
  await renderClients('/clients/client-1');

  expect(await screen.findByText('−10 points')).toBeOnTheScreen();
  expect(screen.getByText('Loyalty · 46 points')).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:+442079460123'],
  ['E-mail', 'mailto:daniel@example.com'],
])('%s opens %s', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderClients('/clients/client-1');

  await pressButton(label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('a client who uses the app cannot be invited', async () => {
  await renderClients('/clients/client-2');

  expect(await screen.findByText('Uses the app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite to the app' })).toBeNull();
});

describe('a technician with only the clients section', () => {
  beforeEach(async () => {
    const profile = createProfile({ role: 'technician', sections: ['clients'] });
    await renderClients('/clients/client-1', { profile });
    await screen.findByText('BMW 330i');
  });

  test('has no control that changes the client', () => {
    expect(screen.queryAllByRole('button', { name: /Edit|Add|Invite|New order|BMW/ })).toEqual([]);
  });

  test('requests neither orders nor loyalty entries', () => {
    expect(mockApi.history.get.filter(({ url }) => /orders|loyalty/.test(url))).toEqual([]);
  });
});

test('an offline client edit appears at once, marked as queued', async () => {
  await openProfileOffline('Daniel Kim');

  await pressButton('Edit client');
  await fillField('Name', 'Daniel Park');
  await pressButton('Save client');

  expect(screen.getByTestId('client-contacts')).toHaveTextContent(/Daniel Park.*Waiting to send/);
});

test('an offline vehicle edit sends only the changed field after reconnecting', async () => {
  await openProfileOffline('Daniel Kim');
  await pressButton(/BMW 330i/);
  await fillField('Make and model', 'BMW M3');
  await pressButton('Save vehicle');
  await screen.findByText('BMW M3');

  await setOnline(true);

  await waitFor(() => expect(getRequestBodies('patch')).toEqual([{ make: 'BMW M3' }]));
});

test('offline, a known contact offers the cached client', async () => {
  await renderClients('/clients');
  await screen.findByText('Eva Rossi');
  await setOnline(false);

  await pressButton('New client');
  await fillField('Name', 'Eva');
  await fillField('E-mail', 'Eva@example.com');
  await pressButton('Save client');
  await pressButton('Open Eva Rossi');

  expect(await screen.findByTestId('client-contacts')).toHaveTextContent(/Eva Rossi/);
});

test('offline, a known plate offers its cached owner', async () => {
  await openProfileOffline('Eva Rossi');

  await submitKnownPlate();

  expect(await screen.findByRole('button', { name: 'Open Daniel Kim' })).toBeOnTheScreen();
});

test('a sold car can be added to its new owner', async () => {
  await renderClients('/clients/client-2');

  await submitKnownPlate();
  await pressButton('Save for the new owner');

  expect(getRequestBodies('post')).toMatchObject([{ clientId: 'client-2', plate: 'KLM 4821' }]);
});

test('a client cannot get the same plate twice', async () => {
  await renderClients('/clients/client-1');

  await submitKnownPlate();

  await screen.findByRole('button', { name: 'Open BMW 330i' });
  expect(screen.getByRole('button', { name: 'Save vehicle' })).toBeDisabled();
});

test('a known plate switches a new order to its owner and that vehicle', async () => {
  await renderClients('/orders/new?clientId=client-2');

  await submitKnownPlate();
  await pressButton('Use Daniel Kim');

  expect(await screen.findByRole('button', { name: /KLM-4821/ })).toBeSelected();
});
