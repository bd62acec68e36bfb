const path = require('node:path');
const { getButton, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const IMAGE_PATH = path.join(__dirname, '..', 'assets', 'icon.png');

async function createOrderChatPath(workshop) {
  const order = await workshop.addOrder();
  const chat = await workshop.owner.api.post('/chats', { kind: 'order', orderId: order.id });
  return `/chats/${chat.id}`;
}

// Polls on each frame, whereas an assertion backs off to once a second and can miss a value.
function waitForText(page, text) {
  return page.waitForFunction((value) => globalThis.document.body.innerText.includes(value), text);
}

test('acceptance 10: holding record for 5 s sends a 0:05 voice message that plays', async ({
  workshop,
  openApp,
}) => {
  const page = await openApp(workshop.owner, { path: await createOrderChatPath(workshop) });

  await getButton(page, 'Record voice message').hover();
  await page.mouse.down();
  await waitForText(page, '0:05');
  await page.mouse.up();

  await expect(page.getByTestId('message')).toContainText(/0:05.*Sent/);
  await tapButton(page, 'Play voice message');
  const position = page.getByRole('slider', { name: 'Voice message position' });
  await expect(position).toHaveAttribute('aria-valuetext', /^0:0[2-4] of 0:05$/);
  await expect(getButton(page, 'Play voice message')).toBeVisible();
  await expect(position).toHaveAttribute('aria-valuetext', '0:00 of 0:05');
});

test('a library photo and a camera video reach a colleague and open in the viewer', async ({
  workshop,
  openApp,
}) => {
  const manager = await workshop.addMember('manager', 'Mia Lang');
  const chatPath = await createOrderChatPath(workshop);
  const sender = await openApp(workshop.owner, { path: chatPath });
  const recipient = await openApp(manager, { path: chatPath });

  await tapButton(sender, 'Attach photo or video');
  const fileChooser = sender.waitForEvent('filechooser');
  await sender.getByRole('button', { name: /^Library/ }).click();
  await (await fileChooser).setFiles(IMAGE_PATH);
  await tapButton(recipient, 'Open photo');

  await tapButton(sender, 'Attach photo or video');
  await sender.getByRole('button', { name: /^Camera/ }).click();
  await sender.getByRole('tab', { name: 'Video' }).click();
  await tapButton(sender, 'Record video');
  await waitForText(sender, '0:03');
  await tapButton(sender, 'Stop recording');
  await tapButton(sender, 'Send');

  await tapButton(recipient, 'Next');
  const position = recipient.getByRole('slider', { name: 'Video position' });
  await expect(position).toHaveAttribute('aria-valuetext', /^0:0[1-9]/);
  await recipient.mouse.click(195, 400);
  await expect(position).toBeHidden();
});
