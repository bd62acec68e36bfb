import { overlayOrder, overlayOrderList } from '../../../src/services/orders/orderOverlay';

const ROW = { id: 'order-1', number: 12, version: 1, stage: 'painting', total: 50_000, paid: 0 };
const CARD = { ...ROW, history: [] };

function createEntry(type, request, preview) {
  return { id: type, type, order: ROW, request, preview: { event: { id: type }, ...preview } };
}

const PAYMENT = createEntry('createPayment', { amount: 20_000, expectedPaid: 0 });
const STAGE_CHANGE = createEntry('changeStage', { from: 'painting', to: 'qualityCheck' });

test('a queued payment lowers the balance', () => {
  expect(overlayOrder(CARD, [PAYMENT])).toMatchObject({ balance: 30_000, isPending: true });
});

test('a payment whose reply was lost counts once on a card', () => {
  const serverCard = { ...CARD, paid: 20_000, history: [{ id: 'createPayment' }] };

  expect(overlayOrder(serverCard, [PAYMENT]).paid).toBe(20_000);
});

test('a payment whose reply was lost counts once on a list row', () => {
  expect(overlayOrder({ ...ROW, paid: 20_000 }, [PAYMENT]).paid).toBe(20_000);
});

test('a queued edit carries the version forward', () => {
  const edit = createEntry('updateOrder', { version: 1 }, { changes: { diameter: 20 } });

  expect(overlayOrder(CARD, [edit])).toMatchObject({ diameter: 20, version: 2 });
});

test('a queued stage change removes the row from the list of its old stage', () => {
  expect(overlayOrderList([ROW], [STAGE_CHANGE], { stage: 'painting' })).toEqual([]);
});

test('a queued stage change adds the row to the list of its new stage', () => {
  const rows = overlayOrderList([], [STAGE_CHANGE], { stage: 'qualityCheck' });

  expect(rows).toMatchObject([{ id: 'order-1' }]);
});

test('an unsent order is listed first', () => {
  const order = { ...ROW, id: 'order-2', number: null };
  const creation = { id: 'order-2', type: 'createOrder', order, preview: {} };

  const rows = overlayOrderList([ROW], [creation], {});

  expect(rows.map((row) => row.id)).toEqual(['order-2', 'order-1']);
});
