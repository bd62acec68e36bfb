const { createSession } = require('./support/accounts');
const { getButton, getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { Workshop } = require('./support/workshop');

async function selectBranch(page, name) {
  await page.getByRole('button', { name: /^Branch: / }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance 9: a technician has no Salaries once the role loses it', async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addTechnician();
  const fetchSections = async () => (await technician.api.get('/me')).sections;
  const initialPage = await openApp(technician, { path: '/more' });
  await expect(initialPage.getByText('Salaries', { exact: true })).toBeVisible();
  const ownerPage = await openApp(workshop.owner, { path: '/settings/access' });

  await ownerPage.getByText('Technician', { exact: true }).click();
  await ownerPage.getByRole('switch', { name: /Salaries/ }).click();
  await tapButton(ownerPage, 'Save access');

  await expect.poll(fetchSections).toEqual(['orders', 'chats']);
  const page = await openApp(await createSession(technician.identifier), { path: '/more' });
  await expect(getButton(page, 'Account: Tom Becker, Northside Wheels')).toBeVisible();
  await expect(page.getByText('Salaries')).toHaveCount(0);

  await page.goto('/salaries');
  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
});

test('an order stays open only while the branch selection includes it', async ({
  workshop,
  openApp,
}) => {
  const { timeZone, workstations, openHours } = workshop.branch;
  await workshop.owner.api.post('/branches', {
    name: 'Quayside',
    timeZone,
    workstations,
    openHours,
  });
  await workshop.addOrder();
  const page = await openApp(workshop.owner, { path: '/orders' });
  const orderTitle = page.getByRole('heading', { name: /^Order #/ });
  await page.getByTestId('order-row').click();
  await expect(orderTitle).toBeVisible();

  await selectBranch(page, 'All branches');
  await selectBranch(page, 'Main Street');
  await expect(orderTitle).toBeVisible();

  await selectBranch(page, 'Quayside');
  await expect(page).toHaveURL('/orders');
  await expect(page.getByText('Clara Jensen')).toHaveCount(0);

  await page.reload();
  await expect(getButton(page, 'Branch: Quayside')).toBeVisible();
});

test('a member of two companies sees the orders of the selected one', async ({
  workshop,
  openApp,
}) => {
  await workshop.addOrder({ stage: 'ready' });
  const otherWorkshop = await Workshop.create();
  await otherWorkshop.owner.api.patch('/company', { name: 'Harbour Rims' });
  const { code } = await otherWorkshop.addInvite('manager');
  const page = await openApp(workshop.owner);

  async function openAccount(companyName) {
    await page.getByRole('tab', { name: 'More' }).click();
    await tapButton(page, `Account: Olivia Grant, ${companyName}`);
  }

  await openAccount('Northside Wheels');
  await page.getByRole('button', { name: 'Join with a code' }).click();
  await getField(page, 'Workshop or invite code').fill(code);
  await tapButton(page, 'Join workshop');
  await expect(page).toHaveURL('/');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await expect(page.getByText('Clara Jensen')).toHaveCount(0);

  await openAccount('Harbour Rims');
  await tapButton(page, 'Switch to Northside Wheels');
  await expect(page).toHaveURL('/');
  await expect(page.getByText('Clara Jensen')).toBeVisible();
});
