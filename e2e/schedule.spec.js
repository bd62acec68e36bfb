const { addDays, formatISO } = require('date-fns');

const { getButton, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const DATE = formatISO(addDays(new Date(), 3), { representation: 'date' });
const SCHEDULE_PATH = `/schedule?date=${DATE}`;

async function fillBooking(page, slotName) {
  await tapButton(page, slotName);
  await tapButton(page, /Clara Jensen.*7400/);
  await tapButton(page, 'Rim straightening');
}

test('acceptance 7: a booking that overlaps another on its workstation is rejected', async ({
  workshop,
  openApp,
}) => {
  const { api } = workshop.owner;
  const client = await workshop.addClient();
  const service = await workshop.addService({ durationMin: 60 });
  await api.post('/appointments', {
    branchId: workshop.branch.id,
    clientId: client.id,
    serviceIds: [service.id],
    start: `${DATE}T10:00:00`,
    workstation: 1,
  });
  const page = await openApp(workshop.owner, { path: SCHEDULE_PATH });

  await fillBooking(page, /^Book 10:30.*Station 2$/);
  await tapButton(page, /^Workstation/);
  await page.getByRole('radio', { name: 'Station 1' }).click();
  await tapButton(page, 'Book appointment');

  await expect(page.getByText('That time isn’t available. Choose another.')).toBeVisible();
  expect((await api.get('/appointments')).items).toHaveLength(1);
});

test('a booked appointment converts once into a prefilled order', async ({ workshop, openApp }) => {
  await workshop.addClient();
  await workshop.addService({ price: 5000 });
  const page = await openApp(workshop.owner, { path: SCHEDULE_PATH });

  await fillBooking(page, /^Book 10:00.*Station 1$/);
  await tapButton(page, 'Book appointment');
  await tapButton(page, /^Clara Jensen, 10:00/);
  await tapButton(page, 'Create order');
  await expect(page.getByTestId('footer-amount')).toContainText('€200');
  await tapButton(page, 'Save order');
  await expect(page.getByRole('heading', { name: /^Order #/ })).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getButton(page, /^Open order #/)).toBeVisible();
  await expect(getButton(page, 'Create order')).toBeHidden();
});
