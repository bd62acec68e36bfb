const { getButton, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('acceptance 5: a manager hands over two cash payments and the owner confirms', async ({
  workshop,
  openApp,
}) => {
  const manager = await workshop.addManager();
  const client = await workshop.addClient();
  const payment = {
    branchId: workshop.branch.id,
    clientId: client.id,
    amount: 200_000,
    method: 'cash',
  };
  await workshop.addOrder({ clientId: client.id });
  await manager.api.post('/payments', payment);
  await manager.api.post('/payments', payment);

  const managerPage = await openApp(manager);
  await tapButton(managerPage, 'Hand over');
  await tapButton(managerPage, 'Hand over €4,000');
  await tapButton(managerPage, '€4,000 awaits confirmation');
  await expect(getButton(managerPage, /€4,000 from Marta/)).toContainText('Pending');

  const ownerPage = await openApp(workshop.owner);
  await tapButton(ownerPage, '1 handover for you to confirm');
  await tapButton(ownerPage, 'Confirm €4,000 from Marta');
  await tapButton(ownerPage, 'Confirm €4,000');
  await expect(ownerPage.getByText('Nobody is holding cash')).toBeVisible();

  await expect(getButton(managerPage, /€4,000 from Marta/)).toContainText('Confirmed');
  expect((await manager.api.get('/home')).cash).toMatchObject({ amount: 0, pendingAmount: 0 });
});
