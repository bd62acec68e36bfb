const { getButton, getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const PRICE_LIST = { path: '/settings/price-list' };

async function fetchServices(workshop) {
  return (await workshop.owner.api.get('/services')).items;
}

test('a new service accepts a decimal comma', async ({ workshop, openApp }) => {
  const page = await openApp(workshop.owner, PRICE_LIST);

  await tapButton(page, 'Add service');
  await getField(page, 'Name').fill('Chrome plating');
  await getField(page, 'Price').fill('1 250,50');
  await tapButton(page, 'Save service');

  await expect(getButton(page, /Chrome plating/)).toContainText('€1,250.50');
  expect(await fetchServices(workshop)).toMatchObject([{ price: 125_050, durationMin: 60 }]);
});

test('an edited price shows in the list', async ({ workshop, openApp }) => {
  await workshop.addService({ name: 'Polishing' });
  const page = await openApp(workshop.owner, PRICE_LIST);

  await tapButton(page, /Polishing/);
  await getField(page, 'Price').fill('65');
  await tapButton(page, 'Save service');

  await expect(getButton(page, /Polishing/)).toContainText('€65');
});

test('an order uses the price that the owner set for its diameter', async ({
  workshop,
  openApp,
}) => {
  await workshop.addService({ name: 'Polishing', price: 12_000 });
  const client = await workshop.addClient();
  const settingsPage = await openApp(workshop.owner, PRICE_LIST);

  await tapButton(settingsPage, /Polishing/);
  await tapButton(settingsPage, 'Add a price for larger wheels');
  await getField(settingsPage, 'From 18″').fill('140');
  await tapButton(settingsPage, 'Add a price for larger wheels');
  await tapButton(settingsPage, 'Decrease size 21″');
  await getField(settingsPage, 'From 20″').fill('180');
  await tapButton(settingsPage, 'Save service');
  await expect(getButton(settingsPage, /Polishing/)).toContainText('from €120');

  const page = await openApp(workshop.owner, { path: `/orders/new?clientId=${client.id}` });
  await tapButton(page, 'Add Polishing');
  await expect(page.getByText('€140 each for 18″')).toBeVisible();
  await tapButton(page, '20 inches');
  await tapButton(page, 'Save order');

  await expect(page.getByTestId('footer-amount')).toHaveText('Balance€720');
});

for (const { action, toast, expectedActive } of [
  { action: 'Archive', toast: 'Service archived', expectedActive: false },
  { action: 'Restore', toast: 'Service restored', expectedActive: true },
]) {
  test(`${action} stores active=${expectedActive}`, async ({ workshop, openApp }) => {
    await workshop.addService({ name: 'Balancing', active: !expectedActive });
    const page = await openApp(workshop.owner, PRICE_LIST);

    await tapButton(page, /Balancing/);
    await tapButton(page, action);

    await expect(page.getByText(toast)).toBeVisible();
    expect(await fetchServices(workshop)).toMatchObject([{ active: expectedActive }]);
  });
}
