import { OfflineQueue } from '../../../src/services/offlineQueue/OfflineQueue';
import { createQueueStorage } from '../../../src/services/offlineQueue/queueStorage';
import { ApiError } from '../../../src/utils/errors';

const REJECTION = new ApiError({ status: 409, code: 'order_closed' });
const PAYMENT = {
  id: 'payment',
  type: 'createPayment',
  request: { clientId: 'client', orderId: 'order', amount: 2000, expectedPaid: 0 },
  dependencyIds: ['order'],
  order: { id: 'order', clientName: 'Daniel Kim' },
};

let isOnline;
let sendRequest;

async function openQueue({ storage = createQueueStorage('user-1') } = {}) {
  const write = { sendRequest, onConfirmed: jest.fn(), onRejected: jest.fn() };
  const queue = new OfflineQueue({
    storage,
    operations: {
      write,
      createClient: write,
      createPayment: write,
      upload: { ...write, lane: 'uploads' },
    },
    isOnline: () => isOnline,
    onChange: jest.fn(),
    onError: jest.fn(),
  });
  await queue.open();
  return queue;
}

function submitWrite(queue, id, dependencyIds = []) {
  return queue.submitEntry({ id, type: 'write', request: {}, dependencyIds });
}

async function reconnectQueue(queue) {
  isOnline = true;
  queue.resumeSending();
  await jest.advanceTimersByTimeAsync(0);
}

function getSentIds() {
  return sendRequest.mock.calls.map(([entry]) => entry.id);
}

beforeEach(() => {
  jest.useFakeTimers();
  isOnline = true;
  sendRequest = jest.fn().mockResolvedValue({ number: 7 });
});

afterEach(() => jest.clearAllTimers());

test('an online write resolves with the response', async () => {
  const queue = await openQueue();

  await expect(submitWrite(queue, 'a')).resolves.toEqual({ number: 7 });
});

test('an online rejection is thrown to the caller and leaves the queue', async () => {
  sendRequest.mockRejectedValue(REJECTION);
  const queue = await openQueue();

  await expect(submitWrite(queue, 'a')).rejects.toMatchObject({ code: 'order_closed' });
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.entries).toEqual([]);
});

test('a write without an answer is reported as queued after 4 seconds', async () => {
  sendRequest.mockReturnValue(new Promise(() => {}));
  const queue = await openQueue();

  const result = submitWrite(queue, 'a');
  await jest.advanceTimersByTimeAsync(4000);

  await expect(result).resolves.toBeNull();
});

test('a write that cannot be stored fails with storage_failed', async () => {
  const saveEntry = jest.fn().mockRejectedValue(new Error('database or disk is full'));
  const queue = await openQueue({ storage: { ...createQueueStorage('user-1'), saveEntry } });

  await expect(submitWrite(queue, 'a')).rejects.toMatchObject({ code: 'storage_failed' });
});

test('offline writes are sent in order after a restart', async () => {
  isOnline = false;
  const firstQueue = await openQueue();
  await submitWrite(firstQueue, 'b');
  await submitWrite(firstQueue, 'a');
  firstQueue.close();

  await reconnectQueue(await openQueue());

  expect(getSentIds()).toEqual(['b', 'a']);
});

test('a queue does not load the entries of another user', async () => {
  isOnline = false;
  await submitWrite(await openQueue(), 'a');

  const otherQueue = await openQueue({ storage: createQueueStorage('user-2') });

  expect(otherQueue.entries).toEqual([]);
});

test.each([
  { code: 'timeout', status: null },
  { code: 'rate_limited', status: 429 },
  { code: 'unavailable', status: 503 },
  { code: 'unexpected_response', status: 404 },
])('a $code failure is retried after the delay', async (failure) => {
  sendRequest.mockRejectedValueOnce(new ApiError(failure));
  await submitWrite(await openQueue(), 'a');

  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentIds()).toEqual(['a', 'a']);
});

test('the retry delay doubles after each failure', async () => {
  sendRequest.mockRejectedValue(new ApiError({ code: 'network' }));
  await submitWrite(await openQueue(), 'a');

  await jest.advanceTimersByTimeAsync(7000);

  expect(sendRequest).toHaveBeenCalledTimes(4);
});

test('a rejected write blocks only the writes that depend on it', async () => {
  isOnline = false;
  sendRequest.mockRejectedValueOnce(REJECTION);
  const queue = await openQueue();
  await submitWrite(queue, 'rejected');
  await submitWrite(queue, 'dependent', ['rejected']);
  await submitWrite(queue, 'independent');

  await reconnectQueue(queue);

  expect(getSentIds()).toEqual(['rejected', 'independent']);
});

test('an unfinished upload does not delay a later write', async () => {
  sendRequest.mockReturnValueOnce(new Promise(() => {}));
  const queue = await openQueue();
  await queue.addEntry({ id: 'photo', type: 'upload', request: {} });

  await expect(submitWrite(queue, 'payment')).resolves.toEqual({ number: 7 });
});

test('discarding an order sends its payment for the client alone', async () => {
  isOnline = false;
  const queue = await openQueue();
  await submitWrite(queue, 'order');
  await queue.addEntry(PAYMENT);

  await queue.discardEntry('order');
  await reconnectQueue(queue);

  expect(sendRequest.mock.calls.map(([entry]) => entry.request)).toEqual([
    { clientId: 'client', amount: 2000, orderDiscarded: true },
  ]);
});

test('a payment whose order is no longer found is sent for the client alone', async () => {
  sendRequest.mockRejectedValueOnce(new ApiError({ status: 404, code: 'not_found' }));
  const queue = await openQueue();

  await queue.addEntry(PAYMENT);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendRequest.mock.lastCall[0].request.orderDiscarded).toBe(true);
});

test('a client with a queued payment cannot be discarded', async () => {
  isOnline = false;
  const queue = await openQueue();
  await queue.addEntry({ id: 'client', type: 'createClient', request: {} });
  await submitWrite(queue, 'order', ['client']);
  await queue.addEntry(PAYMENT);

  await expect(queue.discardEntry('client')).rejects.toMatchObject({ code: 'entry_has_payment' });
});

test('a write made after its client was merged names the existing client', async () => {
  const details = { clientId: 'existing-id' };
  sendRequest.mockRejectedValueOnce(new ApiError({ status: 409, code: 'client_exists', details }));
  const queue = await openQueue();
  await queue.addEntry({ id: 'temporary-id', type: 'createClient', request: {} });
  await jest.advanceTimersByTimeAsync(0);

  await queue.submitEntry({ id: 'order', type: 'write', request: { clientId: 'temporary-id' } });

  expect(sendRequest.mock.lastCall[0].request).toEqual({ clientId: 'existing-id' });
});
