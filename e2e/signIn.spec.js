const { randomInt } = require('node:crypto');
const { createSession, fetchSignInCode, generateIdentifier } = require('./support/accounts');
const { expect, test } = require('./support/fixtures');

/** Returns the code that the API sent. */
async function requestEmailCode(page, email) {
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  return fetchSignInCode(email);
}

test('acceptance 1: a new user creates a company, becomes its owner and sees an empty Home', async ({
  page,
}) => {
  const email = generateIdentifier();
  await page.getByLabel('Six-digit code').fill(await requestEmailCode(page, email));

  await page.getByRole('button', { name: 'Create a workshop' }).click();
  await page.getByLabel('Your name').fill('Olivia Grant');
  await page.getByLabel('Workshop name').fill('Northside Wheels');
  await page.getByLabel('Branch name').fill('Riverside');
  await page.getByRole('button', { name: 'Create workshop' }).click();

  await expect(page.getByText('No orders yet')).toBeVisible();
  const { session } = await createSession(email);
  expect(session).toMatchObject({
    role: 'owner',
    company: { name: 'Northside Wheels' },
    branches: [{ name: 'Riverside' }],
  });
});

test('a phone number in national format signs in', async ({ page }) => {
  const subscriberNumber = randomInt(200_000, 1_000_000);
  await page.getByLabel('Phone number').fill(`07400 ${subscriberNumber}`);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeFocused();

  await page.keyboard.type(await fetchSignInCode(`+447400${subscriberNumber}`));

  await expect(page.getByText(`Signed in as +44 7400 ${subscriberNumber}`)).toBeVisible();
});

test('a member who signs in by e-mail goes directly to Home', async ({ page, workshop }) => {
  const code = await requestEmailCode(page, workshop.owner.identifier);

  await page.getByLabel('Six-digit code').fill(code);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a wrong code is rejected and can be corrected', async ({ page }) => {
  const code = await requestEmailCode(page, generateIdentifier());

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await page.getByLabel('Six-digit code').pressSequentially(code);

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});

test('an invite code joins the workshop with the invited role', async ({ openApp, workshop }) => {
  const invite = await workshop.addInvite('technician');
  const account = await createSession();
  const page = await openApp(account);

  await page.getByRole('button', { name: 'Join with a code' }).click();
  await page.getByLabel('Workshop or invite code').fill(invite.code);
  await page.getByLabel('Your name').fill('Tom Becker');
  await page.getByRole('button', { name: 'Join workshop' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const { user } = await createSession(account.identifier);
  expect(user).toMatchObject({ name: 'Tom Becker', role: 'technician' });
});

test('signing out before joining returns to the sign-in form', async ({ openApp }) => {
  const page = await openApp(await createSession());

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
