import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { createProfile, createProfileWithoutCompany } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const SESSION = { token: 'new-token', ...createProfile() };

async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

function getRequestBodies(url) {
  return mockApi.history.post
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data));
}

async function openSignIn(methods = ['phone', 'email']) {
  mockApi.onGet('/auth/methods').reply(200, { methods });
  mockApi.onPost('/auth/request').reply(200, { resendAfterSeconds: 30 });
  await renderApp({ role: null });
  await screen.findByRole('button', { name: 'Send code' });
}

async function submitPhone(number = '07400 123456') {
  await fillField('Phone number', number);
  await pressControl('Send code');
}

describe('sign-in', () => {
  test('offers only the methods that the server lists', async () => {
    await openSignIn(['email']);

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
    expect(screen.queryByText('Phone')).toBeNull();
  });

  test('rejects an impossible phone number at its field', async () => {
    await openSignIn();

    await submitPhone('123');

    expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
  });

  test('Retry repeats a request that timed out', async () => {
    mockApi.onPost('/auth/request').timeoutOnce();
    await openSignIn();
    await submitPhone();

    await pressControl('Retry');

    expect(await screen.findByText('+44 7400 123456')).toBeOnTheScreen();
  });

  test('shows "No connection" offline', async () => {
    await openSignIn();
    await setOnline(false);

    await submitPhone();

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

describe('code screen', () => {
  async function openCodeScreen() {
    await openSignIn();
    await submitPhone();
  }

  test('a pasted code replaces typed digits and is submitted', async () => {
    await openCodeScreen();
    await fillField('Six-digit code', '99');

    await fillField('Six-digit code', '99Your code is 123 456');

    expect(getRequestBodies('/auth/verify')).toEqual([
      { identifier: '+447400123456', code: '123456' },
    ]);
  });

  test('a digit typed after a wrong code starts a new code', async () => {
    mockApi
      .onPost('/auth/verify')
      .reply(422, { code: 'wrong_code', fields: { code: 'wrong_code' } });
    await openCodeScreen();
    await fillField('Six-digit code', '123456');
    await screen.findByText(/That code isn’t right/);

    await fillField('Six-digit code', '1234567');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('7');
  });

  test('a resend after the countdown restarts the countdown', async () => {
    await openCodeScreen();
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressControl('Send a new code');

    expect(await screen.findByText('Send a new code in 30 s')).toBeOnTheScreen();
    expect(getRequestBodies('/auth/request')).toHaveLength(2);
  });
});

describe('create company', () => {
  async function openFormWithNames() {
    mockApi.onPost('/companies').reply(200, SESSION);
    await renderApp({ url: '/create-company', profile: createProfileWithoutCompany() });
    await fillField('Your name', 'Olivia Hart');
    await fillField('Workshop name', 'Apex Wheels');
    await fillField('Branch name', 'Riverside');
  }

  async function pickTime(buttonName, time) {
    await pressControl(buttonName);
    const date = new Date(`2000-01-01T${time}:00Z`);
    await act(async () => fireEvent(screen.getByTestId('date-picker'), 'confirm', date));
  }

  test('takes the currency and the time zone from the phone', async () => {
    await openFormWithNames();

    await pressControl('Create workshop');

    expect(getRequestBodies('/companies')).toMatchObject([
      { currency: 'GBP', branch: { timeZone: 'Europe/London' } },
    ]);
  });

  test('a retry sends the same ids', async () => {
    mockApi.onPost('/companies').timeoutOnce();
    await openFormWithNames();
    await pressControl('Create workshop');

    await pressControl('Retry');

    const [firstBody, secondBody] = getRequestBodies('/companies');
    expect(firstBody.id).toHaveLength(36);
    expect(secondBody).toEqual(firstBody);
  });

  test('finds a time zone by its country', async () => {
    await openFormWithNames();

    await pressControl('Time zone: London');
    await fillField('City or country', 'poland');
    await pressControl(/Warsaw/, 'radio');

    expect(screen.getByLabelText('Time zone: Warsaw', { hidden: true })).toBeOnTheScreen();
  });

  test('rejects a closing time before the opening time', async () => {
    await openFormWithNames();
    await pickTime('Monday closes at 18:00', '08:00');

    await pressControl('Create workshop');

    expect(screen.getByText('Closing time must be after opening time')).toBeOnTheScreen();
  });

  test('sends closing at midnight as 24:00', async () => {
    await openFormWithNames();
    await pickTime('Monday closes at 18:00', '00:00');

    await pressControl('Create workshop');

    expect(getRequestBodies('/companies')[0].branch.openHours.mon).toEqual(['09:00', '24:00']);
  });

  test('copies hours to open days only', async () => {
    await openFormWithNames();
    await pressControl('Open on Wednesday', 'checkbox');
    await pickTime('Monday opens at 09:00', '08:30');

    await pressControl('Copy Monday to all open days');
    await pressControl('Create workshop');

    const hours = ['08:30', '18:00'];
    expect(getRequestBodies('/companies')[0].branch.openHours).toEqual({
      mon: hours,
      tue: hours,
      thu: hours,
      fri: hours,
    });
  });
});

describe('join company', () => {
  async function submitInvite(code) {
    await renderApp({ url: '/join-company', profile: createProfileWithoutCompany() });
    await fillField('Workshop or invite code', code);
    await fillField('Your name', 'Tom Becker');
    await pressControl('Join workshop');
  }

  test('accepts a code in lowercase with separators', async () => {
    mockApi.onPost('/companies/join', { code: 'ABCD2345', name: 'Tom Becker' }).reply(200, SESSION);

    await submitInvite(' abcd-2345 ');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  test('explains a rejected code and keeps it in the field', async () => {
    mockApi
      .onPost('/companies/join')
      .reply(404, { code: 'invalid_join_code', fields: { code: 'invalid_join_code' } });

    await submitInvite('ABCD2345');

    expect(screen.getByText(/wrong, used or expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Workshop or invite code')).toHaveDisplayValue('ABCD2345');
  });
});
