const { getButton, getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('an owner adds a branch and moves an employee to it', async ({ workshop, openApp }) => {
  await workshop.addTechnician('Tom Becker');
  const page = await openApp(workshop.owner, { path: '/settings' });

  await tapButton(page, /Branches/);
  await tapButton(page, 'Add branch');
  await getField(page, 'Branch name').fill('Airport Road');
  await getField(page, 'Address').fill('12 Hangar Lane');
  await getField(page, 'Phone number').fill('+442079460123');
  await tapButton(page, 'Save branch');
  await expect(getButton(page, /Airport Road/)).toContainText('12 Hangar Lane');

  await tapButton(page, 'Back');
  await tapButton(page, /Team/);
  await tapButton(page, /Tom Becker/);
  await page.getByRole('radio', { name: /Manager/ }).click();
  await page.getByRole('checkbox', { name: /Airport Road/ }).click();
  await page.getByRole('checkbox', { name: /Main Street/ }).click();
  await getField(page, 'Monthly base pay').fill('1 250,50');
  await getField(page, 'Piece rate').fill('12,5');
  await tapButton(page, 'Save employee');

  await expect(getButton(page, /Tom Becker/)).toContainText('Manager · Airport Road');
  const { items: managers } = await workshop.owner.api.get('/users?role=manager');
  expect(managers).toMatchObject([{ baseSalary: 125_050, pieceRatePct: 12.5 }]);
});

test('Clients is absent for a manager once the role loses it', async ({ workshop, openApp }) => {
  const managerPage = await openApp(await workshop.addManager(), { path: '/more' });
  await expect(getButton(managerPage, /Clients/)).toBeVisible();
  const ownerPage = await openApp(workshop.owner, { path: '/settings/access' });

  await ownerPage.getByRole('switch', { name: /Clients/ }).click();
  await tapButton(ownerPage, 'Save access');
  await expect(ownerPage.getByText('Access saved')).toBeVisible();

  await managerPage.reload();
  await expect(managerPage.getByText('Marta Novak')).toBeVisible();
  await expect(getButton(managerPage, /Clients/)).toBeHidden();
  await managerPage.goto('/clients');
  await expect(managerPage.getByText('No access')).toBeVisible();
});
