import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const SERVICES = [
  { id: 'service-1', name: 'Straightening', price: 9000, durationMin: 60, active: true },
  { id: 'service-2', name: 'Tire fitting', price: 2000, durationMin: 30, active: true },
];
const DAYS = [
  { date: '2038-01-11', hasFreeSlot: false },
  { date: '2038-01-12', hasFreeSlot: true },
  { date: '2038-01-13', hasFreeSlot: true },
];
const VISIT = {
  id: 'visit-1',
  status: 'booked',
  start: '2038-01-12T10:30:00+01:00',
  cancellableUntil: '2038-01-12T08:30:00+01:00',
  durationMin: 60,
  branchId: 'branch-1',
  branchName: 'Riverside',
  branchAddress: '14 Mill Lane',
  branchPhone: '+442079460123',
  serviceIds: ['service-1'],
  serviceNames: ['Straightening'],
};

function renderBooking({
  url = '/my/book',
  services = SERVICES,
  days = DAYS,
  visits = [],
  times = ['10:30', '13:00'],
} = {}) {
  mockApi.onGet('/services').reply(200, { items: services, nextCursor: null });
  mockApi.onGet('/appointments').reply(200, { items: visits, nextCursor: null });
  mockApi.onGet('/appointments/visit-1').reply(200, VISIT);
  mockApi.onGet('/branches/branch-1/available-days').reply(200, { items: days });
  mockApi.onGet('/branches/branch-1/slots').reply(({ params }) => {
    const items = times.map((time) => ({ start: `${params.date}T${time}:00+01:00` }));
    return [200, { items }];
  });
  return renderApp({ role: 'client', url });
}

async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name, disabled: false });
    await act(async () => fireEvent.press(button));
  }
}

function getBookingRequests() {
  return mockApi.history.post
    .filter(({ url }) => url === '/appointments')
    .map(({ data }) => JSON.parse(data));
}

// The fake clock keeps its value between tests.
afterEach(() => jest.setSystemTime(jest.getRealSystemTime()));

describe('Book a visit', () => {
  test('books the chosen service, day and time', async () => {
    mockApi.onPost('/appointments').reply(201, VISIT);
    await renderBooking();

    await pressButtons(/Straightening/);
    fireEvent.press(await screen.findByText('Tire fitting'));
    await pressButtons(/Wednesday/, '13:00', 'Book Wed 13, 13:00');

    expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
    expect(getBookingRequests()).toMatchObject([
      { branchId: 'branch-1', serviceIds: ['service-2'], start: '2038-01-13T13:00:00+01:00' },
    ]);
  });

  test('shows the lowest price of a service priced by diameter', async () => {
    const priceBands = [{ minDiameter: 21, price: 12_000 }];
    await renderBooking({ services: [{ ...SERVICES[0], priceBands }] });

    expect(await screen.findByTestId('footer-amount')).toHaveTextContent('Per wheel, from€90');
  });

  test('warns that a slot within two hours cannot be cancelled in the app', async () => {
    await renderBooking();
    await pressButtons('10:30');

    jest.setSystemTime(new Date('2038-01-12T07:30:00Z'));
    await act(async () => jest.advanceTimersByTime(30_000));

    expect(screen.getByText(/This visit starts soon/)).toBeOnTheScreen();
  });

  test('is unavailable without the schedule section', async () => {
    const profile = createProfile({ role: 'client', sections: ['orders'] });

    await renderApp({ profile, url: '/my/book' });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  test('disables a full day', async () => {
    await renderBooking();

    expect(await screen.findByRole('button', { name: /Monday/ })).toBeDisabled();
  });

  test('"First free slot" selects the earliest time of the earliest free day', async () => {
    await renderBooking();

    await pressButtons(/Wednesday/, 'First free slot');

    expect(await screen.findByRole('button', { name: 'Book Tue 12, 10:30' })).toBeEnabled();
  });

  test('a retry after a timeout repeats the appointment id', async () => {
    mockApi.onPost('/appointments').timeout();
    await renderBooking();

    await pressButtons('10:30', 'Book Tue 12, 10:30', 'Book Tue 12, 10:30');

    const [firstRequest, secondRequest] = getBookingRequests();
    expect(firstRequest.id).toEqual(expect.any(String));
    expect(secondRequest.id).toBe(firstRequest.id);
  });

  test('reports that the first choice was stored when its response was lost', async () => {
    mockApi.onPost('/appointments').timeoutOnce().onPost('/appointments').reply(200, VISIT);
    await renderBooking();

    await pressButtons('10:30', 'Book Tue 12, 10:30', '13:00', 'Book Tue 12, 13:00');

    expect(await screen.findByText(/first choice was already booked/)).toBeOnTheScreen();
  });

  test('slot_unavailable shows the reason and removes the slot', async () => {
    const times = ['10:30', '13:00'];
    mockApi.onPost('/appointments').reply(() => {
      times.shift();
      return [409, { code: 'slot_unavailable' }];
    });
    await renderBooking({ times });

    await pressButtons('First free slot', 'Book Tue 12, 10:30');

    await waitFor(() => expect(screen.queryByText('10:30')).not.toBeOnTheScreen());
    expect(screen.getByRole('alert')).toHaveTextContent(/That time isn’t available/);
    expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
  });

  test('disables booking offline', async () => {
    await renderBooking();
    await pressButtons('10:30');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Book Tue 12, 10:30' })).toBeDisabled();
  });

  test.each([
    ['You have 5 visits booked', { visits: [...'12345'].map((id) => ({ ...VISIT, id })) }],
    ['Nothing to book yet', { services: [{ ...SERVICES[0], active: false }] }],
    ['No free times', { days: [DAYS[0]] }],
  ])('shows "%s" instead of slots', async (expectedTitle, options) => {
    await renderBooking(options);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('Visit', () => {
  test('opens from the list with the address', async () => {
    await renderBooking({ url: '/my/visits', visits: [VISIT] });

    await pressButtons(/Straightening · Riverside/);

    expect(await screen.findByText('14 Mill Lane')).toBeOnTheScreen();
  });

  test('a call button replaces Cancel when cancellableUntil passes', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderBooking({ url: '/my/visits/visit-1' });
    await screen.findByText('Cancel visit');

    jest.setSystemTime(new Date('2038-01-12T07:30:00Z'));
    await act(async () => jest.advanceTimersByTime(30_000));
    await pressButtons('Call the workshop');

    expect(screen.queryByText('Cancel visit')).not.toBeOnTheScreen();
    expect(openUrl).toHaveBeenCalledWith('tel:+442079460123');
  });
});
