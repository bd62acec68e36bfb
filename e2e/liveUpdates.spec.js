const { tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('a change on one phone shows on another, also after a reconnect', async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addTechnician();
  const order = await workshop.addOrder({ technicianId: technician.user.id });
  const path = `/orders/${order.id}`;
  const technicianPage = await openApp(technician, { path });
  const ownerPage = await openApp(workshop.owner, { path: 'about:blank' });
  const summary = ownerPage.getByTestId('order-summary');
  const socketPromise = ownerPage.waitForEvent('websocket', (socket) =>
    socket.url().includes('/ws?'),
  );
  await ownerPage.goto(path);
  const socket = await socketPromise;
  await expect(summary).toContainText('Received');

  await tapButton(technicianPage, 'Start repair');
  await expect(summary).toContainText('In repair');

  await ownerPage.context().setOffline(true);
  await expect.poll(() => socket.isClosed()).toBe(true);
  const paintingOrder = await workshop.advanceOrder({ ...order, stage: 'inRepair' }, 'painting');
  await ownerPage.context().setOffline(false);
  await expect(summary).toContainText('Painting');

  await workshop.advanceOrder(paintingOrder, 'ready');
  await expect(summary).toContainText('Ready');
});
