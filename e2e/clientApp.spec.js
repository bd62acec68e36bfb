const { createSession } = require('./support/accounts');
const { getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('a client who joins by company code sees their earlier orders', async ({
  openApp,
  workshop,
}) => {
  const account = await createSession();
  const client = await workshop.addClient({ email: account.identifier });
  await workshop.addOrder({ clientId: client.id, stage: 'issued' });
  await workshop.addOrder({ clientId: client.id, stage: 'ready' });
  await workshop.addOrder({ stage: 'issued' });
  const { code } = await workshop.owner.api.get('/company');
  const page = await openApp(account);

  await page.getByRole('button', { name: 'Join with a code' }).click();
  await getField(page, 'Workshop or invite code').fill(code);
  await getField(page, 'Your name').fill('Clara Jensen');
  await tapButton(page, 'Join workshop');
  await expect(page.getByRole('button', { name: /Your wheels are ready.*due/ })).toBeVisible();

  await page.getByRole('tab', { name: 'My orders' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByTestId('order-row')).toHaveText([/Order #1/]);
  await page.getByTestId('order-row').click();
  await expect(page.getByTestId('order-total')).toContainText('€200');
});
