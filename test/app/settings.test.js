import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatOpenDays } from '../../src/components/branches/branchText';
import { pressControl } from '../support/interactions';
import { createCompany, createProfile } from '../support/profiles';
import { mockApi, renderApp } from '../support/renderApp';

const HOURS = ['09:00', '18:00'];
const COMPANY = createCompany({
  code: 'APEX2345',
  storageFeePerMonth: 1500,
  sectionAccess: { manager: ['orders', 'clients'], technician: ['orders'], client: ['orders'] },
});
const OWNER = {
  id: 'user-owner',
  name: 'Olivia Hart',
  role: 'owner',
  branchIds: [],
  active: true,
  baseSalary: 0,
  pieceRatePct: 0,
};
const TECHNICIAN = {
  ...OWNER,
  id: 'user-2',
  name: 'Tom Becker',
  role: 'technician',
  branchIds: ['branch-1'],
};
const INVITE = {
  id: 'invite-1',
  code: 'K7M2Q9XA',
  role: 'manager',
  branchIds: ['branch-1'],
  expiresAt: '2027-01-15T09:00:00Z',
};

function renderSettings(path, { employees = [OWNER, TECHNICIAN], ...options } = {}) {
  mockApi.onGet('/users').reply(() => [200, { items: employees }]);
  mockApi
    .onGet('/invites')
    .reply(() => [200, { items: mockApi.history.delete.length > 0 ? [] : [INVITE] }]);
  mockApi.onGet('/company/currency-lock').reply(200, { isLocked: true });
  return renderApp({
    url: `/settings/${path}`,
    profile: createProfile({ company: COMPANY }),
    ...options,
  });
}

function getPatchBodies() {
  return mockApi.history.patch.map(({ data }) => JSON.parse(data));
}

test('a manager cannot open the team', async () => {
  await renderSettings('team', { profile: createProfile({ role: 'manager' }) });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

describe('company', () => {
  test('a locked currency is shown without a picker', async () => {
    await renderSettings('company');

    expect(await screen.findByText('Currency: Euro')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Currency/ })).toBeNull();
  });

  test('the new code shows after a confirmed replacement', async () => {
    const company = { ...COMPANY, code: 'NEWC6789' };
    await renderSettings('company');
    await pressControl('Replace code');
    mockApi.onPost('/company/code').reply(200, company);
    mockApi.onGet('/me').reply(200, createProfile({ company }));

    await pressControl('Replace');

    expect(await screen.findByText('NEWC6789')).toBeOnTheScreen();
  });

  test('the storage fee is sent in minor units', async () => {
    mockApi.onPatch('/company').reply(200, COMPANY);
    await renderSettings('storage-fee');

    fireEvent.changeText(await screen.findByLabelText('Monthly fee per set'), '17,50');
    await pressControl('Save fee');

    expect(getPatchBodies()).toEqual([{ storageFeePerMonth: 1750 }]);
  });

  test('access changes to two roles are saved together', async () => {
    mockApi.onPatch('/company').reply(200, COMPANY);
    await renderSettings('access');

    await pressControl(/Clients/, 'switch');
    await pressControl('Technician', 'tab');
    await pressControl(/Money/, 'switch');
    await pressControl('Save access');

    expect(getPatchBodies()).toEqual([
      {
        sectionAccess: { manager: ['orders'], technician: ['orders', 'money'], client: ['orders'] },
      },
    ]);
  });
});

describe('branches', () => {
  test.each([
    [{ mon: HOURS, tue: HOURS, wed: HOURS, sat: HOURS }, 'Mon–Wed, Sat'],
    [{}, 'Closed all week'],
  ])('open days %j are formatted as %s', (openHours, expectedText) => {
    expect(formatOpenDays(openHours)).toBe(expectedText);
  });

  test('a retry after a lost reply stores the edited name', async () => {
    mockApi.onPost('/branches').timeoutOnce();
    mockApi.onPost('/branches').reply(() => [201, mockApi.history.post[0].data]);
    mockApi.onPatch().reply(200, {});
    await renderSettings('branches/new');
    fireEvent.changeText(await screen.findByLabelText('Branch name'), 'Airprot');
    await pressControl('Save branch');

    fireEvent.changeText(screen.getByLabelText('Branch name'), 'Airport');
    await pressControl('Save branch');
    await screen.findByText('Branches');

    expect(getPatchBodies()).toMatchObject([{ name: 'Airport' }]);
  });
});

describe('team', () => {
  test('a pending invite is shared with its code', async () => {
    const { adapters } = await renderSettings('team');

    await pressControl(/K7M2Q9XA/);
    await pressControl(/Share invite/);

    expect(adapters.share.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M2Q9XA'));
  });

  test('a revoked invite leaves the list', async () => {
    mockApi.onDelete('/invites/invite-1').reply(200, {});
    await renderSettings('team');

    await pressControl(/K7M2Q9XA/);
    await pressControl(/Revoke invite/);
    await pressControl('Revoke');

    await waitFor(() => expect(screen.queryByText('K7M2Q9XA')).not.toBeOnTheScreen());
  });

  test('a technician needs at least one branch', async () => {
    await renderSettings('team/user-2');

    await pressControl(/Riverside/, 'checkbox');
    await pressControl('Save employee');

    expect(await screen.findByText('Choose at least one branch')).toBeOnTheScreen();
  });

  test('deactivating the last owner shows the refusal', async () => {
    mockApi.onPatch('/users/user-owner').reply(409, { code: 'last_owner' });
    await renderSettings('team/user-owner');

    await pressControl('Deactivate employee');
    await pressControl('Deactivate');

    expect(await screen.findByText(/The workshop needs an owner/)).toBeOnTheScreen();
  });

  test('reactivation keeps an unsaved piece rate', async () => {
    const employee = { ...TECHNICIAN, active: false };
    mockApi
      .onPatch('/users/user-2')
      .reply(() => [200, Object.assign(employee, { active: true, name: 'Tom B.' })]);
    await renderSettings('team/user-2', { employees: [employee] });
    fireEvent.changeText(await screen.findByLabelText('Piece rate'), '15');

    await pressControl('Reactivate employee');
    await pressControl('Reactivate');

    expect(await screen.findByText('Deactivate employee')).toBeOnTheScreen();
    expect(screen.getByLabelText('Piece rate')).toHaveDisplayValue('15');
  });
});
