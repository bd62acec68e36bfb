import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Button } from 'react-native';

import { getClosedHoursMessage } from '../../src/components/appointments/appointmentSchema';
import { buildDaySchedule, listWeekDates } from '../../src/utils/schedule';
import { createHome } from '../support/home';
import { createBranch } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const APPOINTMENT = {
  id: 'appointment-1',
  branchId: 'branch-1',
  branchName: 'Riverside',
  clientId: 'client-1',
  clientName: 'Sara Lind',
  clientPhone: '+442079460123',
  serviceIds: ['service-1'],
  serviceNames: ['Diamond cut'],
  start: '2027-03-26T10:00:00+01:00',
  end: '2027-03-26T10:45:00+01:00',
  durationMin: 45,
  workstation: 2,
  status: 'booked',
  orderId: null,
  orderNumber: null,
  note: null,
};
const SERVICE = {
  id: 'service-1',
  name: 'Diamond cut',
  price: 9000,
  durationMin: 45,
  active: true,
};
const CLIENT = {
  id: 'client-1',
  name: 'Sara Lind',
  phone: '+442079460123',
  vehicles: [],
  orderCount: 0,
  loyaltyPoints: 0,
  balance: 0,
};
const APPOINTMENT_URL = '/appointments/appointment-1';

function DatePicker({ open, onConfirm }) {
  return (
    open && <Button title="Confirm" onPress={() => onConfirm(new Date('2027-03-29T09:00Z'))} />
  );
}

function renderSchedule(url, role = 'owner') {
  mockApi.onGet('/home').reply(200, createHome({ appointments: [APPOINTMENT] }));
  mockApi.onGet('/appointments').reply(200, { items: [APPOINTMENT], nextCursor: null });
  mockApi.onGet('/services').reply(200, { items: [SERVICE], nextCursor: null });
  mockApi.onGet('/clients/client-1').reply(200, CLIENT);
  mockApi.onGet(APPOINTMENT_URL).reply(200, APPOINTMENT);
  mockApi.onPatch(APPOINTMENT_URL).reply(200, APPOINTMENT);
  return renderApp({ url, role, adapters: { DatePicker } });
}

async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  }
}

function listPatchBodies() {
  return mockApi.history.patch.map(({ data }) => JSON.parse(data));
}

describe('the day layout', () => {
  function buildDay(branchFields, appointmentFields) {
    return buildDaySchedule(createBranch(branchFields), '2027-03-26', [
      { ...APPOINTMENT, ...appointmentFields },
    ]);
  }

  test('offers a slot at the minute that a booking ends', () => {
    expect(buildDay().columns[1].freeRanges[2]).toEqual({ start: 645, end: 660 });
  });

  test.each(['cancelled', 'noShow'])('frees the slot of a %s appointment', (status) => {
    expect(buildDay({}, { status }).columns[1].freeRanges[2]).toEqual({ start: 600, end: 630 });
  });

  test('extends to a booking outside reduced hours', () => {
    expect(buildDay({ openHours: { fri: ['12:00', '14:00'] } }).visibleRange).toEqual({
      start: 570,
      end: 870,
    });
  });

  test('keeps a removed workstation that has a booking, without free slots', () => {
    expect(buildDay({ workstations: 1 }).columns[1]).toMatchObject({
      bookings: [APPOINTMENT],
      freeRanges: [],
    });
  });

  test('puts Sunday in the week of the previous Monday', () => {
    expect(listWeekDates('2027-03-28')[0]).toBe('2027-03-22');
  });
});

describe('the schedule', () => {
  test('opens a day from the week view', async () => {
    await renderSchedule('/schedule?date=2027-03-22&view=week');
    await pressButtons(/1 booking/);

    expect(await screen.findByLabelText(/^Sara Lind, 10:00.*Station 2/)).toBeOnTheScreen();
  });

  test('denies a user without the schedule section', async () => {
    await renderSchedule('/schedule', 'technician');

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  test('lists the appointments of today on Home', async () => {
    await renderSchedule('/');

    expect(await screen.findByText('Diamond cut · Station 2')).toBeOnTheScreen();
  });
});

describe('an appointment', () => {
  test('moves across a daylight saving change as a wall-clock time', async () => {
    await renderSchedule(APPOINTMENT_URL);
    await pressButtons('Move', /confirm/i);

    expect(listPatchBodies()).toEqual([{ start: '2027-03-29T09:00:00' }]);
  });

  test.each([
    ['arrived', ['Mark arrived']],
    ['noShow', ['No-show', 'Mark no-show']],
    ['cancelled', ['Cancel', 'Cancel appointment']],
  ])('sends the status %s', async (status, buttonNames) => {
    await renderSchedule(APPOINTMENT_URL);
    await pressButtons(...buttonNames);

    expect(listPatchBodies()).toEqual([{ status }]);
  });

  test('sends only the edited fields', async () => {
    await renderSchedule(`${APPOINTMENT_URL}/edit`);
    fireEvent.changeText(await screen.findByPlaceholderText('Optional'), 'Locking nuts');
    await pressButtons('Save changes');

    expect(listPatchBodies()).toEqual([{ note: 'Locking nuts' }]);
  });

  test('cannot be converted again while its order is queued', async () => {
    await renderSchedule(APPOINTMENT_URL);
    await pressButtons('Create order');
    await screen.findByText('Save order');
    await setOnline(false);
    await pressButtons('Save order');
    await screen.findByText('Order saved on this phone');
    await act(async () => router.back());

    expect(await screen.findByText('Open order')).toBeOnTheScreen();
    expect(screen.queryByText('Create order')).toBeNull();
  });
});

test.each([
  ['08:30', 'Riverside is only open 09:00–18:00 on Friday'],
  ['17:00', null],
  ['17:30', 'Ends 30 min after closing. Start earlier or shorten it.'],
])('a one-hour booking at %s has the open hours message %s', (time, expectedMessage) => {
  const branch = createBranch({ openHours: { fri: ['09:00', '18:00'] } });
  const slot = { start: `2027-03-26T${time}:00`, durationMin: 60 };

  expect(getClosedHoursMessage(branch, slot)).toBe(expectedMessage);
});

test('a branch edit is saved after confirming the named affected bookings', async () => {
  const conflict = { code: 'bookings_affected', details: { appointments: [APPOINTMENT] } };
  mockApi.onPatch('/branches/branch-1').replyOnce(409, conflict);
  mockApi.onPatch('/branches/branch-1').replyOnce(200, createBranch());
  await renderSchedule('/settings/branches/branch-1');
  await pressButtons('Save branch');

  expect(await screen.findByText('Sara Lind')).toBeOnTheScreen();
  await pressButtons('Save anyway');
  expect(listPatchBodies()[1]).toMatchObject({ workstations: 3, allowAffectedBookings: true });
});
