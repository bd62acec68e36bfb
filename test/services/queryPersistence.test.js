import { serializeQueryCache } from '../../src/services/queryPersistence';

test('the size cap keeps the newest queries that fit', () => {
  const queries = [
    { queryHash: 'old', state: { dataUpdatedAt: 1, data: 'x'.repeat(600) } },
    { queryHash: 'new', state: { dataUpdatedAt: 2, data: 'x'.repeat(600) } },
    { queryHash: 'oversized', state: { dataUpdatedAt: 3, data: 'x'.repeat(2000) } },
  ];

  const { clientState } = JSON.parse(serializeQueryCache({ clientState: { queries } }, 1000));

  expect(clientState.queries.map((query) => query.queryHash)).toEqual(['new']);
});
