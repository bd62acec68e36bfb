const { getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const SEARCH_LABEL = 'Client, phone, plate or number';

function expectRows(page, clientNames) {
  return expect(page.getByTestId('order-row')).toHaveText(
    clientNames.map((name) => new RegExp(name)),
  );
}

test.beforeEach(async ({ workshop }) => {
  const daniel = await workshop.addClient({ name: 'Daniel Kim' });
  const vehicle = await workshop.owner.api.post('/vehicles', {
    clientId: daniel.id,
    make: 'BMW 330i',
    plate: 'KLM-4821',
  });
  await workshop.addOrder({ clientId: daniel.id, vehicleId: vehicle.id, stage: 'issued' });
  const eva = await workshop.addClient({ name: 'Eva Rossi' });
  await workshop.addPayment(await workshop.addOrder({ clientId: eva.id, stage: 'painting' }));
  const leo = await workshop.addClient({ name: 'Leo Martin' });
  await workshop.addOrder({ clientId: leo.id });
});

test('a plate search from the Active chip finds an issued order', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner, { path: '/orders' });

  await getField(page, SEARCH_LABEL).pressSequentially('klm 4821');

  await expectRows(page, ['Daniel Kim']);
  await expect(getField(page, SEARCH_LABEL)).toBeFocused();
});

test('the Unpaid chip lists open and issued orders with a balance', async ({
  workshop,
  openApp,
}) => {
  const page = await openApp(workshop.owner, { path: '/orders' });

  await tapButton(page, 'Unpaid 2');

  await expectRows(page, ['Leo Martin', 'Daniel Kim']);
});

test('the technician filter lists only their orders', async ({ workshop, openApp }) => {
  const { user } = await workshop.addTechnician();
  await workshop.addOrder({ technicianId: user.id });
  const page = await openApp(workshop.owner, { path: '/orders' });

  await tapButton(page, 'Filters');
  await tapButton(page, 'Tom Becker');
  await tapButton(page, 'Show orders');

  await expectRows(page, ['Clara Jensen']);
});

test('Clear filters empties the search and restores the list', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner, { path: '/orders' });
  await getField(page, SEARCH_LABEL).fill('100% #none');

  await tapButton(page, 'Clear filters');

  await expectRows(page, ['Leo Martin', 'Eva Rossi']);
  await expect(getField(page, SEARCH_LABEL)).toHaveValue('');
});

test('a stage tile on Home replaces an earlier search', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner, { path: '/orders?search=daniel' });
  await expectRows(page, ['Daniel Kim']);

  await page.getByRole('tab', { name: 'Home' }).click();
  await tapButton(page, 'Painting, 1 order');

  await expectRows(page, ['Eva Rossi']);
});

test('offline, a search covers the cached orders', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner, { path: '/orders' });
  await expectRows(page, ['Leo Martin', 'Eva Rossi']);
  await page.context().setOffline(true);

  await getField(page, SEARCH_LABEL).fill('rossi');

  await expectRows(page, ['Eva Rossi']);
});
