import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '../../src/services/queryClient';
import { closeQueryCache, openQueryCache } from '../../src/services/queryPersistence';

function setQuery(queryKey, updatedAt, data) {
  queryClient.setQueryData(queryKey, data, { updatedAt });
}

function waitForSave() {
  return jest.advanceTimersByTimeAsync(500);
}

async function restartApp(userId = 'user-1') {
  await waitForSave();
  closeQueryCache();
  await openQueryCache(userId);
}

function listCachedResources() {
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey[0]);
}

function listWrittenKeys() {
  return AsyncStorage.multiSet.mock.calls.map(([entries]) => entries.map(([key]) => key));
}

beforeEach(() => {
  jest.useFakeTimers();
  return openQueryCache('user-1');
});

afterEach(() => closeQueryCache());

test('the size cap keeps the newest queries that fit', async () => {
  setQuery(['oldest'], 1, 'x'.repeat(1_200_000));
  await waitForSave();
  setQuery(['older'], 2, 'x'.repeat(1_200_000));
  setQuery(['newest'], 3, 'x'.repeat(1_200_000));

  await waitForSave();

  expect((await AsyncStorage.getAllKeys()).sort()).toEqual([
    'rimsmith.queryCache.["newest"]',
    'rimsmith.queryCache.["older"]',
    'rimsmith.queryCache.index',
  ]);
});

test('the size cap keeps Home, recent clients and 200 open cards ahead of newer queries', async () => {
  const openOrders = Array.from({ length: 200 }, (_, index) => ({ id: `order-${index}` }));
  setQuery(['loyalty'], 9, 'x'.repeat(1_000_000));
  setQuery(['home', 'branch-1'], 2, { orders: { openOrders } });
  setQuery(['clients', 'list', { limit: 200 }], 1, 'x'.repeat(200_000));
  openOrders.forEach(({ id }) => setQuery(['orders', 'card', id], 3, 'x'.repeat(12_000)));

  await restartApp();

  expect(listCachedResources()).toEqual(['home', 'clients', ...Array(200).fill('orders')]);
});

test('a query over 2 MB of UTF-8 is not stored', async () => {
  setQuery(['oversized'], 1, '€'.repeat(700_000));

  await restartApp();

  expect(listCachedResources()).toEqual([]);
});

test('a burst of changes is one write of only the changed query', async () => {
  setQuery(['services'], 1, { name: 'Coating' });
  setQuery(['cash'], 1, { amount: 0 });
  await restartApp();
  AsyncStorage.multiSet.mockClear();

  [1, 2, 3].forEach((amount) => setQuery(['cash'], 2, { amount }));
  await waitForSave();

  expect(listWrittenKeys()).toEqual([
    ['rimsmith.queryCache.["cash"]', 'rimsmith.queryCache.index'],
  ]);
});

test('a refetch of equal data stores its time', async () => {
  setQuery(['cash'], 1, { amount: 0 });
  await waitForSave();
  setQuery(['cash'], 2, { amount: 0 });

  await restartApp();

  expect(queryClient.getQueryState(['cash']).dataUpdatedAt).toBe(2);
});

test('a query equal to one in the discarded cache of another user is stored', async () => {
  setQuery(['unreadCount'], 1, 3);
  await waitForSave();
  closeQueryCache();
  await openQueryCache('user-2');
  setQuery(['unreadCount'], 2, 3);

  await restartApp('user-2');

  expect(queryClient.getQueryData(['unreadCount'])).toBe(3);
});

test('a query whose write failed is stored with the next change', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  setQuery(['cash'], 1, { amount: 5 });
  await waitForSave();
  setQuery(['services'], 2, []);

  await restartApp();

  expect(queryClient.getQueryData(['cash'])).toEqual({ amount: 5 });
});
