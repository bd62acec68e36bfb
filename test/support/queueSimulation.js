// Drives the real OfflineQueue through random writes, network faults and process kills.

import { selectActiveEntries, selectWithDependents } from '../../src/services/offlineQueue/entries';
import { OfflineQueue } from '../../src/services/offlineQueue/OfflineQueue';
import { ApiError } from '../../src/utils/errors';

const STEP_COUNT = 60;
const EXISTING_CLIENT_ID = 'existing-client';
const ENTRY_TYPES = ['createClient', 'createOrder', 'changeStage', 'createPayment', 'uploadPhoto'];

/** The Park-Miller generator. */
function createRandom(seed) {
  let state = seed * 7919;
  function generateFraction() {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }
  return {
    isChosen: (probability) => generateFraction() < probability,
    pickItem: (items) => items[Math.floor(generateFraction() * items.length)],
  };
}

async function runMicrotasks(count) {
  for (let index = 0; index < count; index += 1) await Promise.resolve();
}

/** Like the API, it recognises a retry only by the id in the request body. */
class FakeServer {
  appliedRequests = [];
  knownIds = new Set([EXISTING_CLIENT_ID]);
  mergedIds = new Set();
  repeatCount = 0;
  unknownReferenceCount = 0;

  handleRequest(request) {
    if (this.knownIds.has(request.id)) {
      this.repeatCount += 1;
      return;
    }
    if ([request.clientId, request.orderId].some((id) => id && !this.knownIds.has(id))) {
      this.unknownReferenceCount += 1;
      throw new ApiError({ status: 404, code: 'not_found' });
    }
    if (request.errorCode) {
      if (request.errorCode === 'client_exists') this.mergedIds.add(request.id);
      const details = { clientId: EXISTING_CLIENT_ID };
      throw new ApiError({ status: 409, code: request.errorCode, details });
    }
    this.knownIds.add(request.id);
    this.appliedRequests.push(request);
  }

  countApplications(writeId) {
    return this.appliedRequests.filter((request) => request.writeId === writeId).length;
  }
}

class Simulation {
  server = new FakeServer();
  storedJson = new Map();
  savedWrites = [];
  discardedIds = new Set();
  isOnline = false;
  faultRate = 0.25;
  processId = 0;
  writeCount = 0;

  constructor(seed) {
    this.random = createRandom(seed);
  }

  /** Starts a new app process. The previous one stops at its next storage or network call. */
  async restartProcess() {
    const processId = ++this.processId;
    const waitForIo = async () => {
      await runMicrotasks(this.random.pickItem([1, 3, 10]));
      if (processId !== this.processId) await new Promise(() => {});
    };
    const wrapIo = (action) => async (argument) => {
      await waitForIo();
      const result = action(argument);
      await waitForIo();
      return result;
    };
    const createOperation = (type) => ({
      lane: type === 'uploadPhoto' ? 'uploads' : undefined,
      sendRequest: wrapIo(({ request }) => this.sendRequest(request)),
      onConfirmed() {},
      onRejected() {},
    });

    this.queue = new OfflineQueue({
      storage: {
        loadEntries: wrapIo(() => [...this.storedJson.values()].map((json) => JSON.parse(json))),
        saveEntry: wrapIo((entry) => this.storedJson.set(entry.id, JSON.stringify(entry))),
        deleteEntry: wrapIo((entry) => this.storedJson.delete(entry.id)),
      },
      operations: Object.fromEntries(ENTRY_TYPES.map((type) => [type, createOperation(type)])),
      isOnline: () => this.isOnline,
      onChange() {},
      onError(error) {
        throw error;
      },
    });
    await this.queue.open();
  }

  sendRequest(request) {
    if (this.random.isChosen(this.faultRate)) {
      throw new ApiError({ status: this.random.pickItem([null, 401, 429, 503]), code: 'failure' });
    }
    this.server.handleRequest(request);
    if (this.random.isChosen(this.faultRate)) throw new ApiError({ code: 'timeout' });
  }

  /** Returns the saved writes of `type` whose record a screen would show. */
  listVisibleWrites(type) {
    const queuedIds = new Set(selectActiveEntries(this.queue.entries).map(({ id }) => id));
    return this.savedWrites
      .filter((write) => write.type === type && !this.discardedIds.has(write.id))
      .filter(({ id }) => queuedIds.has(id) || this.server.knownIds.has(id));
  }

  createWrite() {
    const id = `write-${String(++this.writeCount).padStart(3, '0')}`;
    const order = this.random.pickItem(this.listVisibleWrites('createOrder'));
    const type = this.random.pickItem(order ? ENTRY_TYPES : ENTRY_TYPES.slice(0, 2));
    const request = { id, writeId: id };
    if (type !== 'createPayment' && this.random.isChosen(0.25)) {
      request.errorCode = type === 'createClient' ? 'client_exists' : 'order_closed';
    }

    if (type === 'createClient') return { id, type, request };
    if (type === 'createOrder') {
      const client = this.random.pickItem(this.listVisibleWrites('createClient'));
      request.clientId = client?.id ?? EXISTING_CLIENT_ID;
      return { id, type, request, dependencyIds: [request.clientId] };
    }
    const { clientId } = order.request;
    request.clientId = this.server.mergedIds.has(clientId) ? EXISTING_CLIENT_ID : clientId;
    request.orderId = order.id;
    return { id, type, request, dependencyIds: [order.id], order: { id: order.id } };
  }

  saveWrite() {
    const write = this.createWrite();
    return this.queue.addEntry(write).then(() => this.savedWrites.push(write));
  }

  discardRejectedEntry() {
    const entry = this.queue.entries.find(({ rejection }) => rejection);
    if (!entry) return;
    selectWithDependents(this.queue.entries, ({ id }) => id === entry.id)
      .filter(({ type }) => type !== 'createPayment')
      .forEach(({ id }) => this.discardedIds.add(id));
    this.queue.discardEntry(entry.id).catch((error) => {
      if (error.code !== 'entry_in_flight') throw error;
    });
  }

  toggleNetwork() {
    this.isOnline = !this.isOnline;
    this.queue.resumeSending();
  }

  async runStep() {
    const runAction = this.random.pickItem([
      () => this.saveWrite(),
      () => this.saveWrite(),
      () => this.saveWrite(),
      () => this.toggleNetwork(),
      () => this.restartProcess(),
      () => this.discardRejectedEntry(),
      () => jest.runOnlyPendingTimers(),
    ]);
    await runAction();
    await runMicrotasks(this.random.pickItem([0, 5, 20, 200]));
  }
}

/** Needs Jest's fake timers. Returns the state after a final period of reliable network. */
export async function simulateRun(seed) {
  const simulation = new Simulation(seed);
  await simulation.restartProcess();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await simulation.runStep();

  Object.assign(simulation, { isOnline: true, faultRate: 0 });
  await simulation.restartProcess();
  await jest.runAllTimersAsync();

  const { server, savedWrites, discardedIds, queue } = simulation;
  const listedIds = new Set(queue.entries.map(({ id }) => id));
  const pendingCount = selectActiveEntries(queue.entries).length;
  return { seed, server, savedWrites, discardedIds, listedIds, pendingCount };
}
