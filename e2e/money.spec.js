const { tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('an owner finds a duplicate payment in Money and voids it', async ({ workshop, openApp }) => {
  const order = await workshop.addOrder();
  await workshop.addPayment(order, { expectedPaid: 0 });
  await workshop.addPayment(order, { expectedPaid: 0, method: 'card' });
  const page = await openApp(workshop.owner, { path: '/money' });

  await tapButton(page, 'Review');
  await page.getByRole('button', { name: /Clara Jensen.*Card/ }).click();
  await tapButton(page, 'Void');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Recorded twice');
  await tapButton(page, 'Void €200 by card');
  await expect(page.getByText('Voided on')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByText('All checked')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Card: €0' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cash: €200' })).toBeVisible();
});

test('a prepayment recorded on the statement pays an order at pickup', async ({
  workshop,
  openApp,
}) => {
  const order = await workshop.addOrder({ stage: 'ready' });
  const statementPath = `/clients/${order.clientId}/statement`;
  const page = await openApp(workshop.owner, { path: statementPath });

  await tapButton(page, 'Record payment');
  await page.getByRole('textbox', { name: 'Amount' }).fill('250');
  await tapButton(page, 'Record €250 in cash');
  await expect(page.getByText('Prepaid €250')).toBeVisible();
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByRole('button', { name: 'Use prepayment' })).toBeVisible();
  await tapButton(page, 'Issue');
  await tapButton(page, 'Use €200 prepayment');
  await tapButton(page, 'Use €200');
  await tapButton(page, 'Issue order');

  await expect
    .poll(() => workshop.owner.api.get(`/orders/${order.id}`))
    .toMatchObject({ stage: 'issued', balance: 0, client: { balance: -5000 } });
});
