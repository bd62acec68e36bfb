const { formatISO, subDays } = require('date-fns');

const { tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

function expectStoredSet(workshop, expectedFields) {
  return expect
    .poll(() => workshop.owner.api.get('/storage-items'))
    .toMatchObject({ items: [expectedFields] });
}

test('acceptance 11: releasing a set after 40 days at 500 a month charges 1000', async ({
  workshop,
  openApp,
}) => {
  const { api } = workshop.owner;
  await api.patch('/company', { storageFeePerMonth: 50_000 });
  const client = await workshop.addClient();
  await api.post('/storage-items', {
    branchId: workshop.branch.id,
    clientId: client.id,
    description: 'Winter tires',
    count: 4,
    location: 'A-03',
    checkedIn: formatISO(subDays(new Date(), 40), { representation: 'date' }),
  });
  const fetchBalance = async () => (await api.get(`/clients/${client.id}`)).balance;
  const page = await openApp(workshop.owner, { path: '/storage' });

  await tapButton(page, /A-03/);
  await tapButton(page, 'Release');
  await tapButton(page, 'Release set');

  await expect(page.getByText('Clara Jensen owes €1,000 for this set.')).toBeVisible();
  expect(await fetchBalance()).toBe(100_000);

  await tapButton(page, 'Record €1,000 in cash');
  await expect.poll(fetchBalance).toBe(0);
  await expect(page.getByText('Left to pay')).toBeHidden();
});

test('a check-in takes 5 taps from Home', async ({ workshop, openApp }) => {
  const client = await workshop.addClient();
  const page = await openApp(workshop.owner);

  await page.getByRole('tab', { name: 'More' }).click();
  await tapButton(page, /^Storage/);
  await tapButton(page, 'Check in');
  await tapButton(page, /Clara Jensen/);
  await tapButton(page, 'Check in');

  await expectStoredSet(workshop, { clientId: client.id, count: 4, location: 'A-01' });
});

test('a check-in takes 2 taps from a ready order, and then offers to issue it', async ({
  workshop,
  openApp,
}) => {
  const order = await workshop.addOrder({ stage: 'ready', wheelCount: 2 });
  await workshop.addPayment(order);
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });

  await tapButton(page, 'Store');
  await tapButton(page, 'Check in');

  await expectStoredSet(workshop, { orderId: order.id, count: 2, description: 'Wheels, 18″' });
  await tapButton(page, 'Issue order');
  await expect(page.getByText('Order issued')).toBeVisible();
});
