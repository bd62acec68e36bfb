const path = require('node:path');
const { getButton, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const HAVE_ENOUGH_DATA = 4;
const IMAGE_PATH = path.join(__dirname, '..', 'assets', 'icon.png');

function expectStoredPhotos(workshop, order, expectedPhotos) {
  return expect
    .poll(() => workshop.owner.api.get(`/orders/${order.id}`))
    .toMatchObject({ photos: expectedPhotos });
}

async function chooseImage(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  await (await fileChooser).setFiles(IMAGE_PATH);
}

test('acceptance 8: an offline photo waits to upload, then uploads on reconnect', async ({
  workshop,
  openApp,
}) => {
  const order = await workshop.addOrder();
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });
  await tapButton(page, 'Photo');
  await page.context().setOffline(true);

  await chooseImage(page);
  await tapButton(page, 'Done');
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await expectStoredPhotos(workshop, order, []);
  await page.context().setOffline(false);

  await expect(getButton(page, 'Before photo 1')).toBeVisible();
  await expectStoredPhotos(workshop, order, [{ kind: 'before', width: 1024, height: 1024 }]);
});

test('two shots in a row reach the order, and the viewer deletes one', async ({
  workshop,
  openApp,
}) => {
  const order = await workshop.addOrder();
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });

  await tapButton(page, 'Photo');
  // In a browser expo-camera reports that it is ready before the first frame arrives.
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await tapButton(page, 'Take photo');
  await page.getByRole('tab', { name: 'After' }).click();
  await tapButton(page, 'Take photo');
  await expect(page.getByText('2 photos added')).toBeVisible();
  await tapButton(page, 'Done');
  await expectStoredPhotos(workshop, order, [{ kind: 'before' }, { kind: 'after' }]);

  await tapButton(page, 'Before photo 1');
  await tapButton(page, 'Next');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await tapButton(page, 'Delete photo');
  await tapButton(page, 'Delete');

  await expect(page.getByText('1 of 1')).toBeVisible();
  await expectStoredPhotos(workshop, order, [{ kind: 'before' }]);
});

test('dragging the comparison moves its divider', async ({ workshop, openApp }) => {
  const order = await workshop.addOrder();
  const page = await openApp(workshop.owner, { path: `/orders/${order.id}` });
  await tapButton(page, 'Photo');
  await chooseImage(page);
  await page.getByRole('tab', { name: 'After' }).click();
  await chooseImage(page);
  await tapButton(page, 'Done');
  await tapButton(page, 'Compare');
  const slider = page.getByRole('slider', { name: 'Before and after' });

  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', '80');
});
