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
