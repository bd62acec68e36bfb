import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadQueryCache, saveQueryCache } from '../../src/services/queryCacheStorage';
import { serializeQueryCache } from '../../src/services/queryPersistence';

function createQuery(queryKey, dataUpdatedAt, data) {
  return { queryKey, queryHash: JSON.stringify(queryKey), state: { dataUpdatedAt, data } };
}

function listStoredResources(queries, maxBytes) {
  const { clientState } = JSON.parse(serializeQueryCache({ clientState: { queries } }, maxBytes));
  return clientState.queries.map(({ queryKey }) => queryKey[0]);
}

test('the size cap keeps the newest queries that fit', () => {
  const queries = [
    createQuery(['old'], 1, 'x'.repeat(600)),
    createQuery(['new'], 2, 'x'.repeat(600)),
    createQuery(['oversized'], 3, '€'.repeat(600)),
  ];

  expect(listStoredResources(queries, 1000)).toEqual(['new']);
});

test('the size cap keeps Home, recent clients and 200 open cards ahead of newer queries', () => {
  const openOrders = Array.from({ length: 200 }, (_, index) => ({ id: `order-${index}` }));
  const queries = [
    createQuery(['loyalty'], 9, 'x'.repeat(1_000_000)),
    createQuery(['home', 'branch-1'], 2, { orders: { openOrders } }),
    createQuery(['clients', 'list', { limit: 200 }], 1, 'x'.repeat(200_000)),
    ...openOrders.map(({ id }) => createQuery(['orders', 'card', id], 3, 'x'.repeat(12_000))),
  ];

  expect(listStoredResources(queries)).toEqual(['home', 'clients', ...Array(200).fill('orders')]);
});

test('a large cache is stored in well-formed entries under 2 MB', async () => {
  const text = `x${'🛞'.repeat(700_000)}`;

  await saveQueryCache(text);

  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = pairs.map(([, chunk]) => new TextEncoder().encode(chunk ?? '').length);
  expect(byteCounts).toEqual([1_200_001, 1_200_000, 400_000, 0, 0]);
  expect(await loadQueryCache()).toBe(text);
});
