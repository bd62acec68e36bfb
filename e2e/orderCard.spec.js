const { tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

async function addPricedOrder(workshop, price, fields) {
  const service = await workshop.addService({ price });
  return workshop.addOrder({ lines: [{ serviceId: service.id, qty: 1 }], ...fields });
}

function fetchOrder(workshop, order) {
  return workshop.owner.api.get(`/orders/${order.id}`);
}

function expectStoredOrder(workshop, order, expectedFields) {
  return expect.poll(() => fetchOrder(workshop, order)).toMatchObject(expectedFields);
}

test('acceptance 3: a technician cannot issue an order with a balance', async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addTechnician();
  const { user } = await technician.api.get('/me');
  const order = await addPricedOrder(workshop, 50_000, { stage: 'ready', technicianId: user.id });
  const page = await openApp(technician, { path: `/orders/${order.id}` });

  await tapButton(page, 'Issue');

  await expect(page.getByText('Unpaid balance')).toBeVisible();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['Not now']);
  await expectStoredOrder(workshop, order, { stage: 'ready' });
});

test('acceptance 6: issuing an order paid 10000 earns 500 points', async ({
  workshop,
  openApp,
}) => {
  const order = await addPricedOrder(workshop, 1_000_000, { stage: 'ready' });
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });

  await tapButton(page, 'Issue');
  await tapButton(page, 'Take €10,000 payment');
  await tapButton(page, 'Record €10,000 in cash');
  await tapButton(page, 'Issue order');

  await expect(page.getByText('+500 points')).toBeVisible();
  await expectStoredOrder(workshop, order, { stage: 'issued', client: { loyaltyPoints: 500 } });
});

test('tap budget: the next stage takes 1 tap', async ({ workshop, openApp }) => {
  const order = await workshop.addOrder();
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });

  await tapButton(page, 'Start repair');

  await expect(page.getByTestId('order-summary')).toContainText('In repair');
  await expectStoredOrder(workshop, order, { stage: 'inRepair' });
});

test('tap budget: a full payment takes 2 taps', async ({ workshop, openApp }) => {
  const order = await addPricedOrder(workshop, 42_000);
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });

  await tapButton(page, 'Payment');
  await tapButton(page, 'Record €420 in cash');

  await expect(page.getByTestId('footer-amount')).toHaveText('Balance€0');
  await expectStoredOrder(workshop, order, { paid: 42_000 });
});

test('a manager issues an unpaid order as debt', async ({ workshop, openApp }) => {
  const order = await addPricedOrder(workshop, 50_000, { stage: 'ready' });
  const page = await openApp(await workshop.addManager(), { path: `/orders/${order.id}` });

  await tapButton(page, 'Issue');
  await tapButton(page, 'Issue with debt');

  await expect(page.getByText('Allowed a debt of €500')).toBeVisible();
  await expectStoredOrder(workshop, order, { stage: 'issued', client: { balance: 50_000 } });
});

test('cancelling an order offers to refund its deposit', async ({ workshop, openApp }) => {
  const order = await addPricedOrder(workshop, 50_000);
  await workshop.addPayment(order, { amount: 20_000, method: 'card' });
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });

  await tapButton(page, 'More actions');
  await tapButton(page, 'Cancel order');
  await tapButton(page, 'Yes, cancel it');
  await tapButton(page, 'Refund €200 by card');

  await expect(page.getByTestId('order-history')).toContainText('Refunded €200 by card');
  await expectStoredOrder(workshop, order, { stage: 'cancelled', client: { balance: 0 } });
});

test('giving change records only the balance', async ({ workshop, openApp }) => {
  const order = await addPricedOrder(workshop, 460_000);
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });

  await tapButton(page, 'Payment');
  await page.getByLabel('Amount').fill('5000');
  await tapButton(page, 'Give €400 change');

  await expect(page.getByText('Received €4,600 in cash')).toBeVisible();
  await expectStoredOrder(workshop, order, { paid: 460_000 });
});
