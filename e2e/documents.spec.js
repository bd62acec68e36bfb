const { tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('a scanned order opens, and its receipt shows the payment once', async ({
  workshop,
  openApp,
}) => {
  const order = await workshop.addOrder();
  await workshop.addPayment(order, { amount: 5000 });
  const page = await openApp(workshop.owner, { path: '/storage' });

  await tapButton(page, 'Scan a code');
  await page.getByLabel('Code text').fill(`rimsmith://open/order/${order.id}`);
  await page.getByLabel('Code text').press('Enter');
  await tapButton(page, 'Print or share');
  await tapButton(page, 'Print receipt');

  const receipt = page.frameLocator('#print-frame');
  await expect(receipt.locator('tr', { hasText: 'Cash' })).toContainText('€50');
  await expect(receipt.locator('.total')).toHaveText([
    'Total €200',
    'Paid €50',
    'Left to pay €150',
  ]);
});
