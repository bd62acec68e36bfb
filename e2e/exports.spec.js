const { readFile } = require('node:fs/promises');

const { tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test('an owner exports payments from Money as a workbook', async ({ workshop, openApp }) => {
  await workshop.addPayment(await workshop.addOrder());
  const page = await openApp(workshop.owner, { path: '/money' });

  await tapButton(page, 'Export');
  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, 'Share Excel file');
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toMatch(/^payments_.+\.xlsx$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('xl/worksheets/sheet1.xml');
});
