const { restartOffline } = require('./support/appContext');
const { getButton, getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const PREFETCHED_KEY_PREFIXES = [
  '["home"',
  '["openOrderIds"',
  '["services"',
  '["clients","list",{',
];

/** Opens Home, and disconnects once the prefetched queries are in storage. */
async function openAppOffline(openApp, member) {
  const page = await openApp(member);
  await page.waitForFunction(
    (prefixes) =>
      prefixes.every((prefix) =>
        Object.keys(localStorage).some((key) => key.startsWith(`rimsmith.queryCache.${prefix}`)),
      ),
    PREFETCHED_KEY_PREFIXES,
  );
  await page.context().setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  return page;
}

async function createOrderForNewClient(page) {
  await tapButton(page, 'New order');
  await getField(page, 'Client name, phone or plate').fill('Daniel Kim');
  await tapButton(page, 'New client');
  await getField(page, 'Phone number').fill('020 7946 0123');
  await tapButton(page, 'Save client');
  await tapButton(page, 'Add vehicle');
  await getField(page, 'Make and model').fill('BMW 330i');
  await getField(page, 'Plate').fill('KL 482 RT');
  await tapButton(page, 'Save vehicle');
  await tapButton(page, 'Add Curb damage repair');
  await tapButton(page, 'Save order');
}

async function addPhoto(page) {
  await tapButton(page, 'Photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  await (await fileChooser).setFiles(require.resolve('../assets/icon.png'));
  await expect(page.getByText('1 photo added')).toBeVisible();
  await tapButton(page, 'Done');
}

async function recordCashPayment(page) {
  await tapButton(page, 'Payment');
  await tapButton(page, 'Record €200 in cash');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openOrder(page, clientName) {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await tapButton(page, new RegExp(clientName));
}

async function reconnectAndWaitForSync(page) {
  await tapButton(page, 'View');
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Everything is synced' })).toBeVisible();
}

async function fetchOrderCards({ owner }, search) {
  const { items } = await owner.api.get(`/orders?search=${search}`);
  return Promise.all(items.map(({ id }) => owner.api.get(`/orders/${id}`)));
}

test('a day offline with a restart reaches the server exactly once', async ({
  workshop,
  openApp,
}) => {
  test.slow();
  await workshop.addOrder();
  const page = await openAppOffline(openApp, workshop.owner);

  await createOrderForNewClient(page);
  await addPhoto(page);
  await tapButton(page, 'Start repair');
  await expect(getButton(page, 'To painting')).toBeVisible();
  await restartOffline(page);

  await test.step('prefetched clients are searchable', async () => {
    await tapButton(page, 'New order');
    await getField(page, 'Client name, phone or plate').fill('jensen');
    await expect(getButton(page, /Clara Jensen/)).toBeVisible();
    await tapButton(page, 'Back');
  });

  await openOrder(page, 'Daniel Kim');
  await tapButton(page, 'To painting');
  await tapButton(page, 'To quality check');
  await tapButton(page, 'Mark ready');
  await recordCashPayment(page);
  await tapButton(page, 'Issue');
  await tapButton(page, 'Issue order');
  await reconnectAndWaitForSync(page);

  const { items: clients } = await workshop.owner.api.get('/clients?search=Kim');
  const orders = await fetchOrderCards(workshop, 'Kim');
  expect(clients).toMatchObject([
    { balance: 0, loyaltyPoints: 10, vehicles: [{ plate: 'KL 482 RT' }] },
  ]);
  expect(orders).toMatchObject([
    {
      stage: 'issued',
      photos: [{ kind: 'before' }],
      payments: [{ amount: 20_000, hasConflict: false }],
    },
  ]);
  const stageEvents = orders[0].history.filter(({ kind }) => kind === 'stageChanged');
  expect(stageEvents.map(({ to }) => to)).toEqual([
    'inRepair',
    'painting',
    'qualityCheck',
    'ready',
    'issued',
  ]);
});

test('a change to an order cancelled meanwhile is rejected, and other changes arrive', async ({
  workshop,
  openApp,
}) => {
  const cancelledOrder = await workshop.addOrder();
  const client = await workshop.addClient({ name: 'Eva Rossi' });
  await workshop.addOrder({ clientId: client.id });
  const page = await openAppOffline(openApp, workshop.owner);
  await openOrder(page, 'Clara Jensen');
  await tapButton(page, 'Start repair');
  await tapButton(page, 'Back');
  await openOrder(page, 'Eva Rossi');
  await recordCashPayment(page);
  await addPhoto(page);
  await workshop.owner.api.post(`/orders/${cancelledOrder.id}/stage-events`, {
    from: 'received',
    to: 'cancelled',
  });

  await page.context().setOffline(false);
  await expect(page.getByRole('alert').filter({ hasText: '1 change not accepted' })).toBeVisible();
  await tapButton(page, 'View');

  await expect(page.getByText('Move to In repair')).toBeVisible();
  await expect(page.getByText('This order was cancelled in the meantime.')).toBeVisible();
  await expect
    .poll(() => fetchOrderCards(workshop, 'Rossi'))
    .toMatchObject([{ payments: [{ amount: 20_000 }], photos: [{ kind: 'before' }] }]);
});

test('an offline client whose phone already exists becomes that client', async ({
  workshop,
  openApp,
}) => {
  await workshop.addOrder();
  const page = await openAppOffline(openApp, workshop.owner);
  const { id } = await workshop.addClient({ name: 'Dan Kim', phone: '+442079460123' });

  await createOrderForNewClient(page);
  await recordCashPayment(page);
  await reconnectAndWaitForSync(page);

  expect((await workshop.owner.api.get('/clients?search=Kim')).items).toMatchObject([{ id }]);
  expect(await fetchOrderCards(workshop, 'Kim')).toMatchObject([
    { clientId: id, vehiclePlate: 'KL 482 RT', paid: 20_000 },
  ]);
});

test('damage marked offline shows on the order card and reaches the server', async ({
  workshop,
  openApp,
}) => {
  await workshop.addOrder({ stage: 'issued' });
  const page = await openAppOffline(openApp, workshop.owner);

  await tapButton(page, 'New order');
  await tapButton(page, /Clara Jensen/);
  await tapButton(page, 'Add Curb damage repair');
  await tapButton(page, 'Rear left: no damage marked');
  await page.getByRole('checkbox', { name: 'Unsafe to repair' }).click();
  await getField(page, 'Damage note').fill('Cracked spoke');
  await tapButton(page, 'Done');
  await tapButton(page, 'Save order');
  await expect(page.getByText('Unsafe to repair: Rear left')).toBeVisible();
  const orderPath = new URL(page.url()).pathname;
  await reconnectAndWaitForSync(page);

  const { damageRecords } = await workshop.owner.api.get(orderPath);
  expect(damageRecords).toEqual([{ wheelIndex: 2, kinds: ['unsafe'], note: 'Cracked spoke' }]);
});
