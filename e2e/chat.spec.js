const { createSession } = require('./support/accounts');
const { getField, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await tapButton(page, 'Send');
}

/** The list recycles its rows, so their order is read from their positions. */
function listMessageTexts(page) {
  return page
    .getByTestId('message')
    .evaluateAll((bubbles) =>
      bubbles
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((bubble) => bubble.textContent),
    );
}

test('a client and the owner chat with typing and read state', async ({ workshop, openApp }) => {
  const client = await workshop.addClient();
  const { code } = await workshop.owner.api.post('/invites', {
    role: 'client',
    clientId: client.id,
  });
  const { api, identifier } = await createSession();
  await api.post('/companies/join', { code, name: client.name });
  const clientPage = await openApp(await createSession(identifier), { path: '/my/chat' });
  const staffPage = await openApp(workshop.owner);

  await sendText(clientPage, 'Are my wheels ready?');
  await expect(clientPage.getByTestId('message')).toContainText('· Sent');

  await staffPage.getByRole('tab', { name: 'Chats, 1 unread' }).click();
  await tapButton(staffPage, /^Clara Jensen, 1 unread, Are my wheels ready\?/);
  await expect(clientPage.getByTestId('message')).toContainText('· Read');

  await getField(staffPage, 'Message').fill('Yes, from 3 pm.');
  await expect(clientPage.getByText('Olivia is typing…')).toBeVisible();
  await tapButton(staffPage, 'Send');

  await expect(clientPage.getByText('Yes, from 3 pm.')).toBeVisible();
  await expect(clientPage.getByText('Olivia is typing…')).toBeHidden();
  await expect(staffPage.getByText('· Read')).toBeVisible();
});

test('three messages sent while the reader is offline arrive once each, in order', async ({
  workshop,
  openApp,
}) => {
  const technician = await workshop.addTechnician();
  const order = await workshop.addOrder({ technicianId: technician.session.user.id });
  const senderPage = await openApp(workshop.owner, { path: `/orders/${order.id}` });
  const readerPage = await openApp(technician, { path: `/orders/${order.id}` });
  await tapButton(senderPage, 'Chat');
  await tapButton(readerPage, 'Chat');
  await expect(readerPage.getByText('No messages yet')).toBeVisible();

  await readerPage.context().setOffline(true);
  await expect(readerPage.getByText('Messages will be sent later')).toBeVisible();
  for (const text of ['First', 'Second', 'Third']) await sendText(senderPage, text);
  await expect(senderPage.getByText('· Sent')).toHaveCount(3);
  await readerPage.context().setOffline(false);

  await expect
    .poll(() => listMessageTexts(readerPage))
    .toEqual([
      expect.stringContaining('First'),
      expect.stringContaining('Second'),
      expect.stringContaining('Third'),
    ]);
});
