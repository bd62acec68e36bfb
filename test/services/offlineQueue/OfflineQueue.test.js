import { OfflineQueue } from '../../../src/services/offlineQueue/OfflineQueue';
import { createQueueStorage } from '../../../src/services/offlineQueue/queueStorage';
import { ApiError } from '../../../src/utils/errors';

const REJECTION = new ApiError({ status: 409, code: 'order_closed' });

let isOnline;
let sendRequest;

async function openQueue({ storage = createQueueStorage('user-1') } = {}) {
  const queue = new OfflineQueue({
    storage,
    operations: { write: { sendRequest, onConfirmed: jest.fn(), onRejected: jest.fn() } },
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
