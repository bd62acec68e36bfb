const { createSession } = require('./support/accounts');
const { getButton, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('a client books a visit and cancels it', async ({ workshop, openApp }) => {
  const { api } = workshop.owner;
  const service = await workshop.addService();
  const { code } = await api.get('/company');
  const account = await createSession();
  await account.api.post('/companies/join', { code, name: 'Clara Jensen' });
  const page = await openApp(await createSession(account.identifier), { path: '/my/visits' });

  await tapButton(page, 'Book a visit');
  // The third day is before the cancellation deadline at any time of day.
  await getButton(page, /^\w+day, /)
    .nth(2)
    .click();
  await tapButton(page, '10:30');
  await tapButton(page, /^Book .+, 10:30$/);

  await expect(page.getByText('You’re booked')).toBeVisible();
  const { items: appointments } = await api.get('/appointments?upcoming=true');
  expect(appointments).toMatchObject([
    {
      clientName: 'Clara Jensen',
      serviceIds: [service.id],
      start: expect.stringContaining('T10:30'),
    },
  ]);

  await tapButton(page, 'Cancel visit');
  await tapButton(page, 'Yes, cancel it');
  await expect(page.getByText('This visit was cancelled')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByText('No visits booked')).toBeVisible();
  expect(await api.get(`/appointments/${appointments[0].id}`)).toMatchObject({
    status: 'cancelled',
  });
});
