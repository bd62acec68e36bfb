const { getButton, getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('the owner adjusts and pays a salary, and a later order is carried over', async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addTechnician();
  const technicianId = technician.session.user.id;
  await workshop.owner.api.patch(`/users/${technicianId}`, {
    baseSalary: 120_000,
    pieceRatePct: 30,
  });
  await workshop.addOrder({ stage: 'issued', technicianId });
  const page = await openApp(workshop.owner, { path: '/salaries' });
  await expect(page.getByText('Piece rate · 30% of 1 order')).toBeVisible();

  await tapButton(page, 'Adjust');
  await page.getByRole('radio', { name: 'Deduction' }).click();
  await getField(page, 'Amount').fill('40,50');
  await getField(page, 'Reason').fill('Broken valve');
  await tapButton(page, 'Add deduction');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tapButton(page, 'Mark paid');
  await tapButton(page, 'Mark €1,219.50 paid');
  await expect(page.getByText(/^Paid on /)).toBeVisible();
  await expect(getButton(page, 'Adjust')).toHaveCount(0);

  await workshop.addOrder({ stage: 'issued', technicianId });
  const technicianPage = await openApp(technician, { path: '/salaries' });
  await expect(technicianPage.getByLabel('Total €1,219.50')).toBeVisible();
  await tapButton(technicianPage, 'Next month');
  await tapButton(technicianPage, 'Orders and adjustments');
  await technicianPage.getByRole('button', { name: /Carried over/ }).click();
  await expect(technicianPage.getByRole('heading', { name: /^Order #/ })).toBeVisible();
});
