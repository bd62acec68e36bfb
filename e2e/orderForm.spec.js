const { getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const ORDER_CARD_URL = /\/orders\/[\da-f-]{32,36}$/;

/** Taps `buttonName`, waits for the order card and returns the order as the server stored it. */
async function saveOrder(page, workshop, buttonName = 'Save order') {
  await tapButton(page, buttonName);
  await expect(page).toHaveURL(ORDER_CARD_URL);
  return workshop.owner.api.get(new URL(page.url()).pathname);
}

async function openNewOrder(workshop, openApp) {
  const client = await workshop.addClient();
  return openApp(workshop.owner, { path: `/orders/new?clientId=${client.id}` });
}

test('acceptance 2: 4 × 3000 less a discount of 1000 gives a total and balance of 11000', async ({
  workshop,
  openApp,
}) => {
  await workshop.addService({ name: 'Powder coating', price: 300_000 });
  const page = await openNewOrder(workshop, openApp);

  await tapButton(page, 'Add Powder coating');
  await tapButton(page, /^Discount and points/);
  await getField(page, 'Discount').fill('1000');
  await tapButton(page, 'Apply');
  await expect(page.getByTestId('footer-amount')).toHaveText('Total€11,000');
  const order = await saveOrder(page, workshop);

  expect(order).toMatchObject({ total: 1_100_000, balance: 1_100_000 });
  await expect(page.getByTestId('footer-amount')).toHaveText('Balance€11,000');
});

test('a returning client’s order takes 4 taps from Home', async ({ workshop, openApp }) => {
  const { id: clientId } = await workshop.addClient();
  const { id: vehicleId } = await workshop.owner.api.post('/vehicles', {
    clientId,
    make: 'Audi A4',
  });
  await workshop.addOrder({ clientId, vehicleId, wheelCount: 2, diameter: 20, stage: 'issued' });
  const page = await openApp(workshop.owner);

  await tapButton(page, 'New order');
  await expect(getField(page, 'Client name, phone or plate')).toBeFocused();
  await tapButton(page, /Clara Jensen/);
  await tapButton(page, 'Add Curb damage repair');
  const order = await saveOrder(page, workshop);

  expect(order).toMatchObject({ vehicleId, wheelCount: 2, diameter: 20, total: 10_000 });
});

test('a client and a vehicle are created without leaving the form', async ({
  workshop,
  openApp,
}) => {
  await workshop.addService();
  const page = await openApp(workshop.owner, { path: '/orders/new' });

  await getField(page, 'Client name, phone or plate').fill('daniel kim');
  await tapButton(page, 'New client');
  await getField(page, 'Phone number').fill('020 7946 0123');
  await tapButton(page, 'Save client');
  await tapButton(page, 'Add vehicle');
  await getField(page, 'Make and model').fill('BMW 330i');
  await getField(page, 'Plate').fill('kl 482 rt');
  await tapButton(page, 'Save vehicle');
  await tapButton(page, 'Add Rim straightening');
  const order = await saveOrder(page, workshop);

  expect(order).toMatchObject({
    clientName: 'Daniel Kim',
    clientPhone: '+442079460123',
    vehiclePlate: 'KL 482 RT',
  });
});

test('a duplicate phone number offers the existing client', async ({ workshop, openApp }) => {
  await workshop.addClient({ phone: '+442079460123' });
  const page = await openApp(workshop.owner, { path: '/orders/new' });

  await tapButton(page, 'New client');
  await getField(page, 'Name').fill('C. Jensen');
  await getField(page, 'Phone number').fill('02079460123');
  await tapButton(page, 'Save client');
  await tapButton(page, 'Use Clara Jensen');

  await expect(page.getByRole('button', { name: 'Change client' })).toBeVisible();
  await expect(page.getByText('Clara Jensen', { exact: true })).toBeVisible();
});

test('an edit changes the price, technician and due date', async ({ workshop, openApp }) => {
  await workshop.addTechnician();
  const { id } = await workshop.addOrder();
  const page = await openApp(workshop.owner, {
    path: `/orders/${id}/edit`,
    timezoneId: 'Asia/Tokyo',
  });

  await tapButton(page, /^Curb damage repair/);
  await getField(page, 'Price each').fill('62,50');
  await tapButton(page, 'Apply');
  await tapButton(page, /^Technician/);
  await page.getByRole('radio', { name: 'Tom Becker' }).click();
  await tapButton(page, /^Ready by/);
  await tapButton(page, 'Confirm');
  await expect(page.getByText('Tomorrow, 17:00')).toBeVisible();
  const order = await saveOrder(page, workshop, 'Save changes');

  expect(order).toMatchObject({
    total: 25_000,
    technicianName: 'Tom Becker',
    dueAt: expect.any(String),
  });
});

test('saving again after a version conflict keeps both users’ changes', async ({
  workshop,
  openApp,
}) => {
  const { id } = await workshop.addOrder();
  const page = await openApp(await workshop.addManager(), { path: `/orders/${id}/edit` });
  await tapButton(page, 'Decrease wheels');
  await workshop.owner.api.patch(`/orders/${id}`, { version: 1, finish: 'Gloss black' });

  await tapButton(page, 'Save changes');
  await expect(page.getByText('Someone else changed this order')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Finish/ })).toContainText('Gloss black');
  const order = await saveOrder(page, workshop, 'Save changes');

  expect(order).toMatchObject({ wheelCount: 3, finish: 'Gloss black', version: 3 });
});

test('a negative price is refused at its field and stays typed', async ({ workshop, openApp }) => {
  await workshop.addService();
  const page = await openNewOrder(workshop, openApp);

  await tapButton(page, 'Add Rim straightening');
  await tapButton(page, /^Rim straightening/);
  await getField(page, 'Price each').fill('-5');
  await tapButton(page, 'Apply');

  await expect(page.getByText('The amount can’t be negative')).toBeVisible();
  await expect(getField(page, 'Price each')).toHaveValue('-5');
});

test('an order without services is refused until one is added', async ({ workshop, openApp }) => {
  await workshop.addService();
  const page = await openNewOrder(workshop, openApp);

  await tapButton(page, 'Save order');
  await expect(page.getByText('Add at least one service')).toBeVisible();
  await tapButton(page, 'Add Rim straightening');

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the form keeps its values during a visit to the empty price list', async ({
  workshop,
  openApp,
}) => {
  const page = await openNewOrder(workshop, openApp);

  await tapButton(page, 'Increase wheels');
  await tapButton(page, 'Set up the price list');
  await expect(page).toHaveURL('/settings/price-list');
  await tapButton(page, 'Back');

  await expect(page.getByLabel('wheels: 5')).toBeVisible();
});
