import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi, renderApp } from '../support/renderApp';

const UNSAFE_RECORD = { wheelIndex: 3, kinds: ['crack', 'unsafe'], note: 'Through a spoke' };
const ORDER = {
  id: 'order-1',
  number: 7,
  version: 1,
  stage: 'received',
  stageChangedAt: '2027-01-04T10:00:00+01:00',
  createdAt: '2027-01-04T10:00:00+01:00',
  dueAt: null,
  branchId: 'branch-1',
  clientId: 'client-1',
  clientName: 'Eva Rossi',
  client: { id: 'client-1', name: 'Eva Rossi', balance: 0, loyaltyPoints: 0 },
  wheelCount: 4,
  diameter: 19,
  damageRecords: [UNSAFE_RECORD],
  lines: [{ serviceId: 'service-1', name: 'Welding', qty: 1, price: 9000 }],
  discount: 0,
  pointsUsed: 0,
  total: 9000,
  paid: 0,
  balance: 9000,
  payments: [],
  photos: [],
  history: [],
};

function renderOrder(url, { role, ...orderFields } = {}) {
  mockApi.onAny('/orders/order-1').reply(200, { ...ORDER, ...orderFields });
  return renderApp({ url, role });
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function saveAndGetRequest() {
  await pressControl('Save changes');
  await waitFor(() => expect(mockApi.history.patch).toHaveLength(1));
  return JSON.parse(mockApi.history.patch[0].data);
}

describe('the order form', () => {
  beforeEach(() => renderOrder('/orders/order-1/edit'));

  test('saves a marked wheel in index order', async () => {
    await pressControl('Front left: no damage marked');
    await pressControl('Bend', 'checkbox');
    await pressControl('Done');

    expect((await saveAndGetRequest()).damageRecords).toEqual([
      { wheelIndex: 0, kinds: ['bend'], note: null },
      UNSAFE_RECORD,
    ]);
  });

  test('requires a damage kind', async () => {
    await pressControl('Front left: no damage marked');
    await pressControl('Done');

    expect(screen.getByText('Choose at least one kind of damage')).toBeOnTheScreen();
  });

  test('clears a wheel', async () => {
    await pressControl('Rear right: Crack, Unsafe to repair');
    await pressControl('Clear this wheel');

    expect((await saveAndGetRequest()).damageRecords).toEqual([]);
  });

  test('omits unchanged records from the request', async () => {
    await pressControl('20 inches');

    expect(await saveAndGetRequest()).not.toHaveProperty('damageRecords');
  });

  test('rejects a wheel count that excludes a record', async () => {
    await pressControl('Decrease wheels');
    await pressControl('Save changes');

    expect(screen.getByText('Wheel 4 is no longer in this order')).toBeOnTheScreen();
    expect(mockApi.history.patch).toHaveLength(0);
  });

  test('saves a lower wheel count after the excluded record is removed', async () => {
    await pressControl('Decrease wheels');
    await pressControl('Remove');

    expect(await saveAndGetRequest()).toMatchObject({ wheelCount: 3, damageRecords: [] });
  });
});

test.each([
  ['technician', '/orders/order-1'],
  ['client', '/my/orders/order-1'],
])('a %s sees the unsafe wheel and its note', async (role, url) => {
  await renderOrder(url, { role });

  expect(await screen.findByText('Unsafe to repair: Rear right')).toBeOnTheScreen();
  expect(screen.getByText('Through a spoke')).toBeOnTheScreen();
});

test('wheels are numbered when the count is not four', async () => {
  await renderOrder('/orders/order-1', { wheelCount: 5 });

  expect(await screen.findByText('Unsafe to repair: Wheel 4')).toBeOnTheScreen();
});

test('a card without damageRecords opens with no damage section', async () => {
  await renderOrder('/orders/order-1', { damageRecords: undefined });
  await screen.findByText('Order #7');

  expect(screen.queryByText('Damage at intake')).toBeNull();
});
