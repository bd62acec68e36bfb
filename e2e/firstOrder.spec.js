const { createSession, fetchSignInCode, generateIdentifier } = require('./support/accounts');
const { getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('a new user takes one order from sign-up to pickup', async ({ page }) => {
  test.slow();
  const email = generateIdentifier();

  await test.step('sign up', async () => {
    await page.getByRole('tab', { name: 'E-mail' }).click();
    await getField(page, 'E-mail address').fill(email);
    await tapButton(page, 'Send code');
    const codeField = page.getByLabel('Six-digit code');
    await expect(codeField).toBeVisible();
    await codeField.fill(await fetchSignInCode(email));
  });

  await test.step('create a company', async () => {
    await page.getByRole('button', { name: 'Create a workshop' }).click();
    await getField(page, 'Your name').fill('Nora Lind');
    await getField(page, 'Workshop name').fill('Lind Alloys');
    await getField(page, 'Branch name').fill('Old Town');
    await tapButton(page, 'Create workshop');
  });

  await test.step('price a service', async () => {
    await tapButton(page, 'Set your prices');
    await tapButton(page, 'Price common services');
    await getField(page, 'Powder coating price').fill('140');
    await tapButton(page, 'Add 1 service');
    await expect(page.getByRole('button', { name: /Powder coating/ })).toBeVisible();
    await tapButton(page, 'Back');
    await expect(page.getByText('2 of 3')).toBeVisible();
  });

  await test.step('take in an order', async () => {
    await tapButton(page, 'Create order');
    await getField(page, 'Client name, phone or plate').fill('Eva Rossi');
    await tapButton(page, 'New client');
    await getField(page, 'Phone number').fill('020 7946 0456');
    await tapButton(page, 'Save client');
    await tapButton(page, 'Add Powder coating');
    await tapButton(page, 'Save order');
  });

  await test.step('move it through each stage', async () => {
    await tapButton(page, 'Start repair');
    await tapButton(page, 'To painting');
    await tapButton(page, 'To quality check');
    await tapButton(page, 'Mark ready');
  });

  await test.step('take payment and issue it', async () => {
    await tapButton(page, 'Payment');
    await tapButton(page, /^Record \D+560 in cash$/);
    await expect(page.getByRole('dialog')).toBeHidden();
    await tapButton(page, 'Issue');
    await tapButton(page, 'Issue order');
  });

  await expect(page.getByText('+28 points')).toBeVisible();
  const owner = await createSession(email);
  const { items: orders } = await owner.api.get('/orders');
  expect(orders).toMatchObject([
    { clientName: 'Eva Rossi', stage: 'issued', total: 56_000, paid: 56_000 },
  ]);
});
