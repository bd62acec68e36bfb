import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const FILE_BYTES = new Uint8Array([80, 75, 3, 4]);

async function openExportSheet(options) {
  const view = await renderApp({ url: '/money', ...options });
  jest.setSystemTime(new Date('2027-03-10T12:00:00Z'));
  await pressControl('Export');
  await screen.findByText('Share Excel file');
  return view;
}

test('the chosen export is shared for the period of the screen', async () => {
  mockApi.onGet('/exports/client-balances').reply(200, FILE_BYTES.buffer);
  const { adapters } = await openExportSheet();

  await pressControl(/Client balances/, 'radio');
  await pressControl('Share Excel file');

  await waitFor(() =>
    expect(adapters.share.shareFile).toHaveBeenCalledWith({
      fileName: 'client-balances_2027-03-04_2027-03-10.xlsx',
      mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      bytes: FILE_BYTES,
    }),
  );
});

test('a technician is offered only the exports of their sections', async () => {
  const profile = { ...createProfile({ role: 'technician' }), sections: ['money'] };
  await openExportSheet({ profile });

  expect(screen.getByRole('radio')).toHaveTextContent(/Payments/);
});

test('the salary export widens the period to whole months', async () => {
  await openExportSheet();

  await pressControl(/Salaries/, 'radio');

  expect(screen.getByText(/^1 Mar – 31 Mar/)).toBeOnTheScreen();
});

test('a running export shows its progress', async () => {
  mockApi.onGet('/exports/salaries').reply(({ onDownloadProgress }) => {
    onDownloadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });
  await openExportSheet({ url: '/salaries' });

  await pressControl('Share Excel file');

  expect(await screen.findByText('Downloading… 40%')).toBeOnTheScreen();
});

test('a refusal shows the text of its code', async () => {
  const body = new TextEncoder().encode('{"code":"export_too_large"}').buffer;
  mockApi.onGet('/exports/payments').reply(409, body, { 'content-type': 'application/json' });
  await openExportSheet();

  await pressControl('Share Excel file');

  expect(await screen.findByText(/Choose a shorter period/)).toBeOnTheScreen();
});

test('sharing is disabled offline', async () => {
  await openExportSheet();

  await setOnline(false);

  expect(screen.getByText('Go online to export')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share Excel file' })).toBeDisabled();
});
