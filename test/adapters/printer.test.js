import * as Print from 'expo-print';

import { printer } from '../../src/adapters/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const PRINTABLE = { html: '<p>Ticket</p>', page: { width: 595, height: 842, margin: 36 } };

test('a cancelled print dialog is not an error', async () => {
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printDocument(PRINTABLE)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  Print.printAsync.mockRejectedValue(new Error('Print job failed'));

  await expect(printer.printDocument(PRINTABLE)).rejects.toThrow('Print job failed');
});
