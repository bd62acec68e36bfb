import { act, fireEvent, screen } from '@testing-library/react-native';

import { createCompany, createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const ITEM = {
  id: 'item-1',
  branchId: 'branch-1',
  branchName: 'Riverside',
  clientId: 'client-1',
  clientName: 'Jonas Weber',
  clientBalance: 0,
  orderId: null,
  description: 'Summer tires',
  count: 4,
  location: 'A-03',
  status: 'stored',
  checkedIn: '2025-03-01',
  releasedAt: null,
  monthlyFee: 1500,
  monthCount: 2,
  fee: 3000,
  paid: 0,
  balance: 0,
};
const RELEASED_ITEM = { ...ITEM, status: 'released', releasedAt: '2025-04-10', balance: 3000 };
const CHECK_IN_URL = '/storage/new?clientId=client-2';

function renderStorage(url, { role = 'manager', sections = ['storage'] } = {}) {
  mockApi.onGet('/storage-items').reply(({ params }) => {
    const matches = [ITEM].filter(({ location }) => (params.location ?? location) === location);
    return [200, { items: params.search ? [] : matches, nextCursor: null }];
  });
  mockApi.onGet('/storage-summary').reply(200, { storedCount: 86, suggestedLocation: 'A-04' });
  mockApi.onGet('/storage-items/item-1').reply(200, ITEM);
  mockApi
    .onGet('/clients/client-2')
    .reply(200, { id: 'client-2', name: 'Sara Lind', vehicles: [] });
  mockApi.onPost('/storage-items').reply(201, ITEM);
  mockApi.onPatch('/storage-items/item-1').reply(200, ITEM);
  const company = createCompany({ storageFeePerMonth: 1500 });
  return renderApp({
    url,
    profile: createProfile({ role, sections, company }),
    routeOverrides: { '(staff)/(tabs)/index': () => null },
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

function listBodies(method) {
  return mockApi.history[method].map(({ data }) => JSON.parse(data));
}

async function replaceText(currentText, text) {
  fireEvent.changeText(await screen.findByDisplayValue(currentText), text);
}

async function releaseSet(reply, storedItem) {
  await pressButton('Release');
  mockApi.onPost('/storage-items/item-1/release').reply(...reply);
  mockApi.onGet('/storage-items/item-1').reply(200, storedItem);
  await pressButton('Release set');
}

describe('the list', () => {
  test('shows the stored count and each set’s fee so far', async () => {
    await renderStorage('/storage');

    expect(await screen.findByText('Stored 86')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /A-03/ })).toHaveTextContent(/€30so far/);
  });

  test('restores its rows when a search without results is cleared', async () => {
    await renderStorage('/storage');
    fireEvent.changeText(await screen.findByLabelText('Client, plate or location'), 'Z-99');

    await screen.findByText('No results');
    fireEvent.press(screen.getByText('Clear search'));

    expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
  });

  test('opens a set offline, where Release is disabled', async () => {
    await renderStorage('/storage');
    await screen.findByText('Jonas Weber');
    await setOnline(false);

    await pressButton(/A-03/);

    expect(await screen.findByRole('button', { name: 'Release' })).toBeDisabled();
  });
});

describe('a check-in', () => {
  test('sends the chosen description and past date with the suggested location', async () => {
    await renderStorage(CHECK_IN_URL);
    await pressButton('Winter tires');
    await pressButton(/Checked in/);
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date('2025-02-03T12:00:00Z'));

    await pressButton('Check in');

    expect(listBodies('post')).toMatchObject([
      { description: 'Winter tires', checkedIn: '2025-02-03', location: 'A-04' },
    ]);
  });

  test('saves an occupied location only after a warning', async () => {
    await renderStorage(CHECK_IN_URL);
    await replaceText('A-04', 'a-03');

    await pressButton('Check in');
    expect(await screen.findByText('A-03 already holds Jonas Weber’s set')).toBeOnTheScreen();
    await pressButton('Check in anyway');

    expect(listBodies('post')).toMatchObject([{ location: 'A-03' }]);
  });

  test('repeats the same request after a lost response', async () => {
    mockApi.onPost('/storage-items').timeoutOnce();
    await renderStorage(CHECK_IN_URL);
    await screen.findByDisplayValue('A-04');
    mockApi.onGet('/storage-summary').reply(200, { storedCount: 87, suggestedLocation: 'A-05' });

    await pressButton('Check in');
    await act(() => jest.runOnlyPendingTimersAsync());
    await pressButton('Check in');

    const [firstBody, secondBody] = listBodies('post');
    expect(secondBody).toEqual({ ...firstBody, location: 'A-04' });
  });
});

describe('a set', () => {
  test('moves to another location', async () => {
    await renderStorage('/storage/item-1');
    await pressButton('Change location');
    await replaceText('A-03', ' b-07 ');

    await pressButton('Move');

    expect(listBodies('patch')).toEqual([{ location: 'B-07' }]);
  });

  test('saves only its edited fields', async () => {
    await renderStorage('/storage/item-1/edit');
    await pressButton('Decrease quantity');

    await pressButton('Save');

    expect(listBodies('patch')).toEqual([{ count: 3 }]);
  });

  test('is read-only for a technician', async () => {
    await renderStorage('/storage/item-1', { role: 'technician' });

    await screen.findByText('Fee so far');

    expect(screen.queryByRole('button', { name: /Release|Change location|Edit/ })).toBeNull();
  });
});

describe('a release', () => {
  test('offers to take the client’s whole debt', async () => {
    const item = { ...RELEASED_ITEM, clientBalance: 8000 };
    await renderStorage('/storage/item-1', { sections: ['storage', 'money'] });

    await releaseSet([200, item], item);

    expect(await screen.findByRole('button', { name: 'Record €80 in cash' })).toBeOnTheScreen();
  });

  test('offers no payment without the money section', async () => {
    await renderStorage('/storage/item-1');

    await releaseSet([200, RELEASED_ITEM], RELEASED_ITEM);

    await screen.findByText('Last location');
    expect(screen.queryByText('Take payment')).toBeNull();
  });

  test('shows the new fee when the displayed one is refused', async () => {
    await renderStorage('/storage/item-1');

    await releaseSet([409, { code: 'storage_fee_changed' }], { ...ITEM, fee: 4500 });

    expect(listBodies('post')).toEqual([{ expectedFee: 3000 }]);
    expect(await screen.findByText(/€45 will be added/)).toBeOnTheScreen();
  });
});
