const { createSession } = require('./support/accounts');
const { getButton, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('acceptance 4: the client is notified when staff move the order to Ready', async ({
  workshop,
  openApp,
}) => {
  const order = await workshop.addOrder({ stage: 'qualityCheck' });
  const invite = { role: 'client', clientId: order.clientId };
  const { code } = await workshop.owner.api.post('/invites', invite);
  const account = await createSession();
  await account.api.post('/companies/join', { code, name: 'Clara Jensen' });
  const clientPage = await openApp(await createSession(account.identifier), { path: '/my' });
  const registration = clientPage.waitForResponse('**/push-tokens');
  await tapButton(clientPage, 'Turn on');
  await registration;

  const staffPage = await openApp(workshop.owner, { path: `/orders/${order.id}` });
  await tapButton(staffPage, 'Mark ready');

  await expect(getButton(clientPage, 'Notifications, 1')).toBeVisible();
  await expect(clientPage.getByText('Push: Your wheels are ready')).toBeVisible();
  await expect(clientPage.getByText('Ready', { exact: true }).first()).toBeVisible();

  await tapButton(clientPage, 'Open push');
  await expect(clientPage).toHaveURL(`/my/orders/${order.id}`);
  await tapButton(clientPage, 'Back');
  await tapButton(clientPage, /^Notifications$/);
  await expect(getButton(clientPage, /^Your wheels are ready/)).toBeVisible();
});
