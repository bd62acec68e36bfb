import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { html } from '../../src/services/documents/html';
import { createIntakeTicket } from '../../src/components/documents/intakeTicket';
import { createStorageLabel, createWheelLabels } from '../../src/components/documents/labels';
import { createReceipt } from '../../src/components/documents/receipt';
import { resolveRecordLink } from '../../src/services/documents/recordLinks';
import { pressButton } from '../support/interactions';
import { createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const mockPermission = { granted: true };
jest.mock('expo-camera', () => {
  const refreshPermission = jest.fn();
  return { useCameraPermissions: () => [mockPermission, jest.fn(), refreshPermission] };
});

const ID = '0b8f6c1e-52d4-4a7b-9c3e-7f1a2d5e8b90';
const AT = '2027-01-04T10:00:00+01:00';
const PROFILE = createProfile();
const ORDER = {
  id: ID,
  number: 1042,
  stage: 'received',
  createdAt: AT,
  stageChangedAt: AT,
  branchId: 'branch-1',
  client: { id: 'client-1' },
  clientName: 'Daniel Kim',
  wheelCount: 2,
  diameter: 19,
  lines: [{ name: 'Powder coating', qty: 2, price: 25_000 }],
  discount: 0,
  pointsUsed: 0,
  total: 50_000,
  paid: 0,
  balance: 50_000,
  payments: [],
  history: [],
  damageRecords: [],
};
const ITEM = {
  id: ID,
  clientName: 'Jonas Weber',
  description: 'Summer tires',
  count: 4,
  location: 'A/03',
  status: 'stored',
  checkedIn: '2027-01-04',
  monthlyFee: 0,
  monthCount: 0,
  fee: 0,
  paid: 0,
  balance: 0,
};

function createPayment(amount, fields) {
  return { id: `payment-${amount}`, kind: 'payment', method: 'cash', at: AT, amount, ...fields };
}

/** Returns the visible text without timestamps, whose format depends on the locale. */
function renderText(createDocument, orderFields) {
  const [, body] = createDocument({ ...ORDER, ...orderFields }, PROFILE).html.split('<body>');
  return body
    .replace(/<[^>]+>/g, ' ')
    .replace(/(4 Jan|Jan 4,) 2027, 10:00(\sAM)?/g, '')
    .replace(/\s+/g, ' ');
}

describe('documents', () => {
  test('the template escapes values, but not nested templates', () => {
    expect(html`${['<a "b">', html`<br />`, null, 0]}`.source).toBe(
      '&lt;a &quot;b&quot;&gt;<br />0',
    );
  });

  test.each([
    ['ticket', createIntakeTicket, ORDER],
    ['receipt', createReceipt, ORDER],
    ['wheel label', createWheelLabels, ORDER],
    ['storage label', createStorageLabel, ITEM],
  ])('markup in a name stays text on a %s', (_name, createDocument, record) => {
    const printable = createDocument({ ...record, clientName: '<img src=x>' }, PROFILE);

    expect(printable.html).toContain('&lt;img src=x&gt;');
    expect(printable.html).not.toContain('<img');
  });

  test('the ticket lists damage by wheel', () => {
    const damageRecords = [{ wheelIndex: 1, kinds: ['bend'], note: 'Inner lip' }];

    expect(renderText(createIntakeTicket, { damageRecords })).toContain('Wheel 2 Bend Inner lip');
  });

  test('the ticket omits the staff note', () => {
    expect(renderText(createIntakeTicket, { note: 'Pays late' })).not.toContain('Pays late');
  });

  test('each wheel has a label', () => {
    expect(renderText(createWheelLabels).match(/Wheel \d/g)).toEqual(['Wheel 1', 'Wheel 2']);
  });

  test.each([
    [
      'a discount and points',
      { discount: 2000, pointsUsed: 30, total: 45_000 },
      'Subtotal €500 Discount −€20 Loyalty points (30) −€30 Total €450',
    ],
    [
      'a refund and a voided payment',
      {
        paid: 15_000,
        balance: 35_000,
        payments: [
          createPayment(20_000),
          createPayment(7000, { voidedAt: AT }),
          createPayment(5000, { kind: 'refund' }),
        ],
        history: [createPayment(7000, { kind: 'paymentReceived' })],
      },
      'Payments Cash €200 Refund in cash −€50 Paid €150 Left to pay €350',
    ],
    [
      'a queued payment',
      { paid: 50_000, balance: 0, history: [createPayment(50_000, { kind: 'paymentReceived' })] },
      'Payments Cash €500 Paid €500 Left to pay €0',
    ],
    ['a prepayment', { paid: 10_000, balance: 40_000 }, 'Paid from your account €100 Paid €100'],
    [
      'an overpayment',
      { paid: 60_000, balance: -10_000, payments: [createPayment(60_000)] },
      'Paid €600 Overpaid €100',
    ],
    [
      'a cancellation',
      { stage: 'cancelled', balance: 0, payments: [createPayment(20_000)] },
      'Order cancelled −€500 Total €0 Payments Cash €200 Moved to your account −€200 Paid €0',
    ],
  ])('the receipt adds up with %s', (_name, orderFields, expectedText) => {
    expect(renderText(createReceipt, orderFields)).toContain(expectedText);
  });
});

describe('screens', () => {
  const routeOverrides = { '(staff)/(tabs)/index': () => null };

  beforeEach(() => {
    mockPermission.granted = true;
    mockApi.onGet(`/orders/${ID}`).reply(200, ORDER);
    mockApi.onGet(`/storage-items/${ID}`).reply(200, ITEM);
  });

  async function openDocuments(role) {
    const { adapters } = await renderApp({ url: `/orders/${ID}`, role, routeOverrides });
    await pressButton('Print or share');
    return adapters.printer;
  }

  async function scanCodes(...texts) {
    const view = await renderApp({ url: '/scan', routeOverrides });
    const { onScan } = (await screen.findByTestId('qr-camera')).props;
    await act(async () => texts.forEach((text) => onScan(text)));
    return view;
  }

  test('a ticket prints offline', async () => {
    const printer = await openDocuments();
    await setOnline(false);

    await pressButton('Print intake ticket');

    expect(printer.printDocument.mock.calls).toMatchObject([
      [{ fileName: 'Intake-ticket-1042.pdf' }],
    ]);
  });

  test('a print failure is shown', async () => {
    const printer = await openDocuments();
    printer.printDocument.mockRejectedValue(new Error('Print job failed'));

    await pressButton('Print receipt');

    expect(
      await screen.findByText('Couldn’t print. Try again, or share the PDF.', {
        includeHiddenElements: true,
      }),
    ).toBeTruthy();
  });

  test('a technician without the money section has no receipt', async () => {
    await openDocuments('technician');
    await screen.findByText('Wheel labels');

    expect(screen.queryByText('Receipt')).toBeNull();
  });

  test('a storage label is shared under a valid file name', async () => {
    const { adapters } = await renderApp({ url: `/storage/${ID}`, routeOverrides });

    await pressButton('Share label as PDF');

    expect(adapters.printer.sharePdf.mock.calls).toMatchObject([
      [{ fileName: 'Storage-label-A-03.pdf' }],
    ]);
  });

  test('the scanner opens only the first record that it reads', async () => {
    const view = await scanCodes(`rimsmith://open/storage/${ID}`, `rimsmith://open/order/${ID}`);

    expect(view.getPathname()).toBe(`/storage/${ID}`);
  });

  test('a foreign code gets a message', async () => {
    await scanCodes('https://example.com');

    expect(screen.getByText('That isn’t a Rimsmith code')).toBeTruthy();
  });

  test('a set outside the user’s scope gets a message', async () => {
    mockApi.onGet(`/storage-items/${ID}`).reply(404, { code: 'not_found' });

    await scanCodes(`rimsmith://open/storage/${ID}`);

    expect(await screen.findByText('Set not available')).toBeTruthy();
  });

  test('the light button turns the torch on', async () => {
    await renderApp({ url: '/scan', routeOverrides });

    await pressButton('Turn light on');

    expect(screen.getByTestId('qr-camera')).toHaveProp('isTorchOn', true);
  });

  test('a denied camera offers the system settings', async () => {
    mockPermission.granted = false;
    const { adapters } = await renderApp({ url: '/scan', routeOverrides });

    await pressButton('Open settings');

    expect(adapters.systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['manager', `/orders/${ID}`],
    ['client', `/my/orders/${ID}`],
  ])('an order link opens the screen of a %s', async (role, expectedPath) => {
    const view = await renderApp({ url: `/open/order/${ID}`, role, routeOverrides });

    await waitFor(() => expect(view.getPathname()).toBe(expectedPath));
  });

  test('Back from a link opened in the running app returns to the previous screen', async () => {
    const view = await renderApp({ url: `/storage/${ID}`, routeOverrides });
    await screen.findByText('Storage set');
    await act(async () => router.navigate(`/open/order/${ID}`));
    await screen.findByText('Order #1042');

    await pressButton('Back');

    expect(view.getPathname()).toBe(`/storage/${ID}`);
  });

  test('a storage link shows a client the set', async () => {
    await renderApp({ url: `/open/storage/${ID}`, role: 'client' });

    expect(await screen.findByText('4 × Summer tires')).toBeTruthy();
  });
});

test.each([
  '',
  'rimsmith://open/order/new',
  `rimsmith://open/constructor/${ID}`,
  `rimsmith://open/order/${ID}/edit`,
  `https://open/order/${ID}`,
])('"%s" is not a record link', (text) => {
  expect(resolveRecordLink(text, 'owner')).toBeNull();
});
