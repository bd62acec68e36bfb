const { createSession } = require('./support/accounts');
const { getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('a client renamed from the order card has the new name on that card', async ({
  workshop,
  openApp,
}) => {
  const order = await workshop.addOrder();
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });

  await tapButton(page, 'Open profile');
  await tapButton(page, 'Edit client');
  await getField(page, 'Name').fill('Clara Lind');
  await tapButton(page, 'Save client');
  await expect(page.getByTestId('client-contacts')).toContainText('Clara Lind');
  await tapButton(page, 'Back');

  await expect(page.getByTestId('order-summary')).toContainText('Clara Lind');
});

test('a personal code links the account that enters it to the client', async ({
  workshop,
  openApp,
}) => {
  await workshop.addClient();
  const page = await openApp(workshop.owner, { path: '/clients' });

  await tapButton(page, /Clara Jensen/);
  await tapButton(page, 'Invite to the app');
  await tapButton(page, 'Create personal code');
  const code = await page.getByTestId('invite-code').innerText();
  const account = await createSession();
  await account.api.post('/companies/join', { code, name: 'Clara Jensen' });
  await page.reload();

  await expect(page.getByText('Uses the app')).toBeVisible();
});
