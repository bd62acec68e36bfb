import { simulateRun } from '../../support/queueSimulation';

const SEEDS = Array.from({ length: 400 }, (_, index) => index + 1);

let runs;

beforeAll(async () => {
  jest.useFakeTimers();
  runs = [];
  for (const seed of SEEDS) runs.push(await simulateRun(seed));
});

function listFailingSeeds(isCorrect) {
  return runs.filter((run) => !isCorrect(run)).map((run) => run.seed);
}

test('every saved write is applied once, listed as rejected, or discarded by the user', () => {
  const failingSeeds = listFailingSeeds(({ savedWrites, server, listedIds, discardedIds }) =>
    savedWrites.every(({ id }) => {
      const isAccountedFor = listedIds.has(id) || discardedIds.has(id) || server.mergedIds.has(id);
      return server.countApplications(id) === 1 || isAccountedFor;
    }),
  );

  expect(failingSeeds).toEqual([]);
});

test('no write is applied twice', () => {
  const failingSeeds = listFailingSeeds(({ savedWrites, server }) =>
    savedWrites.every(({ id }) => server.countApplications(id) <= 1),
  );

  expect(failingSeeds).toEqual([]);
});

test('no write is sent before a record that it references', () => {
  expect(listFailingSeeds(({ server }) => server.unknownReferenceCount === 0)).toEqual([]);
});

test('a payment is never dropped with its discarded order', () => {
  const failingSeeds = listFailingSeeds(({ savedWrites, server, listedIds }) =>
    savedWrites
      .filter(({ type }) => type === 'createPayment')
      .every(({ id }) => server.countApplications(id) === 1 || listedIds.has(id)),
  );

  expect(failingSeeds).toEqual([]);
});

test('nothing stays pending once the network is reliable', () => {
  expect(listFailingSeeds(({ pendingCount }) => pendingCount === 0)).toEqual([]);
});

test('the runs include lost replies, merged clients and payments without their order', () => {
  const hasRunWith = (predicate) => runs.some(({ server }) => predicate(server));

  expect([
    hasRunWith((server) => server.repeatCount > 0),
    hasRunWith((server) => server.mergedIds.size > 0),
    hasRunWith((server) => server.appliedRequests.some((request) => request.orderDiscarded)),
  ]).toEqual([true, true, true]);
});
