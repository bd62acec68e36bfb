import { ApiError } from '../../utils/errors';
import { createSerialRunner } from '../../utils/serialRunner';
import { detachPayment, isOrderPayment, replaceIds, selectWithDependents } from './entries';
import { Lane } from './Lane';

// On a weak signal a form stops waiting for the server and reports the write as queued.
const RESULT_TIMEOUT_MS = 4000;
const RETRYABLE_STATUSES = [401, 408, 429];

/** A rejection is our server's final answer. A proxy's or captive portal's page is not one. */
function isRejection({ status, code }) {
  const isClientError = status >= 400 && status < 500;
  return isClientError && !RETRYABLE_STATUSES.includes(status) && code !== 'unexpected_response';
}

/** Stores writes and sends them in order until the server confirms or rejects each. */
export class OfflineQueue {
  entries = [];
  /** Maps the id of a client created offline to the existing client that replaced it. */
  idAliases = {};
  nextSequence = 0;
  isOpen = false;
  /** Maps an entry id to the `{resolve, reject}` of the form that awaits its result. */
  waiters = new Map();
  /** Every change to `entries` runs through this, so that storage writes never interleave. */
  runSerially = createSerialRunner();

  constructor({ storage, operations, isOnline, onChange, onError }) {
    this.storage = storage;
    this.operations = operations;
    this.isOnline = isOnline;
    this.onChange = onChange;
    this.onError = onError;
    // Uploads have their own lane, so a slow one never delays a payment.
    this.lanes = [
      this.createLane(undefined, () => this.releaseWaiters()),
      this.createLane('uploads', () => {}),
    ];
  }

  async open() {
    const entries = await this.storage.loadEntries();
    this.nextSequence = (entries.at(-1)?.sequence ?? 0) + 1;
    this.isOpen = true;
    this.setEntries(entries);
    this.resumeSending();
  }

  /** An entry in flight stays stored, and is sent again when its user next signs in. */
  close() {
    this.setEntries([]);
    this.isOpen = false;
    this.lanes.forEach((lane) => lane.cancelRetry());
    this.releaseWaiters();
  }

  resumeSending() {
    this.lanes.forEach((lane) => lane.resumeSending());
  }

  /** Resolves once the write is stored on the phone. */
  async addEntry(fields) {
    await this.storeNewEntry(fields);
    this.resumeSending();
  }

  /**
   * Stores a write. Resolves with the server's response, or with null when the write stays queued.
   * If the server rejects it meanwhile, it is removed and the error is thrown to the caller.
   */
  async submitEntry(fields) {
    await this.storeNewEntry(fields);
    if (!this.isOnline()) return null;

    const result = this.waitForResult(fields.id);
    this.resumeSending();
    return result;
  }

  async retryEntry(entryId) {
    await this.runSerially(async () => {
      const entry = this.entries.find(({ id }) => id === entryId);
      if (entry?.rejection) await this.replaceEntry({ ...entry, rejection: null });
    });
    this.resumeSending();
  }

  /** Discards an entry and its dependents. A dependent payment is sent without its order. */
  async discardEntry(entryId) {
    await this.runSerially(async () => {
      const [root, ...dependents] = selectWithDependents(this.entries, ({ id }) => id === entryId);
      if (!root) return;
      const payments = dependents.filter(({ type }) => type === 'createPayment');
      this.checkDiscardable(root, payments);

      // Marking the root keeps the lanes off these entries, also if the app is killed midway.
      await this.stallEntry(root, root.rejection ?? { code: 'entry_discarded', details: {} });
      for (const entry of dependents.reverse()) {
        if (payments.includes(entry)) await this.replaceEntry(detachPayment(entry));
        else await this.removeEntry(entry);
      }
      await this.removeEntry(root);
    });
    this.resumeSending();
  }

  checkDiscardable(entry, dependentPayments) {
    if (this.lanes.some((lane) => lane.currentEntry?.id === entry.id)) {
      throw new ApiError({ code: 'entry_in_flight' });
    }
    if (entry.type === 'createClient' && dependentPayments.length > 0) {
      throw new ApiError({ code: 'entry_has_payment' });
    }
  }

  createLane(laneName, onIdle) {
    return new Lane({
      findNextEntry: () => this.findNextEntry(laneName),
      sendEntry: (entry) => this.sendEntry(entry),
      onFailure: (error) => {
        if (!(error instanceof ApiError)) this.onError(error);
      },
      onIdle,
    });
  }

  findNextEntry(laneName) {
    if (!this.isOpen || !this.isOnline()) return undefined;
    const queuedIds = new Set(this.entries.map(({ id }) => id));
    return this.entries
      .filter((entry) => this.operations[entry.type].lane === laneName && !entry.rejection)
      .find((entry) => !entry.dependencyIds.some((id) => queuedIds.has(id)));
  }

  async sendEntry(entry) {
    let storeOutcome;
    try {
      const response = await this.operations[entry.type].sendRequest(entry);
      storeOutcome = () => this.confirmEntry(entry, response);
    } catch (error) {
      if (!isRejection(error)) throw error;
      storeOutcome = () => this.rejectEntry(entry, error);
    }
    await this.runSerially(() => this.isOpen && storeOutcome());
    // The other lane may have waited for this entry.
    this.lanes.forEach((lane) => lane.startSending());
  }

  async confirmEntry(entry, response) {
    // The cache takes the result before the overlay goes, so the change never disappears.
    await this.operations[entry.type].onConfirmed(entry, response);
    await this.removeEntry(entry);
    this.waiters.get(entry.id)?.resolve(response);
  }

  async rejectEntry(entry, error) {
    this.operations[entry.type].onRejected(entry);
    const hasDependents = this.entries.some(({ dependencyIds }) =>
      dependencyIds.includes(entry.id),
    );

    if (this.waiters.has(entry.id) && !hasDependents) {
      this.waiters.get(entry.id).reject(error);
      await this.removeEntry(entry);
    } else if (entry.type === 'createClient' && error.code === 'client_exists') {
      await this.mergeClient(entry, error.details.clientId);
    } else if (isOrderPayment(entry) && error.status === 404) {
      await this.replaceEntry(detachPayment(entry));
    } else {
      await this.stallEntry(entry, { code: error.code, details: error.details });
    }
  }

  /** Points the later entries at the existing client, and drops the entry that duplicates it. */
  async mergeClient(createEntry, existingClientId) {
    this.idAliases = { ...this.idAliases, [createEntry.id]: existingClientId };
    for (const entry of this.entries.filter(({ sequence }) => sequence > createEntry.sequence)) {
      await this.replaceEntry(replaceIds(entry, this.idAliases));
    }
    await this.removeEntry(createEntry);
  }

  waitForResult(entryId) {
    let timer;
    const result = new Promise((resolve, reject) => {
      this.waiters.set(entryId, { resolve, reject });
      timer = setTimeout(() => resolve(null), RESULT_TIMEOUT_MS);
    });
    return result.finally(() => {
      clearTimeout(timer);
      this.waiters.delete(entryId);
    });
  }

  releaseWaiters() {
    this.waiters.forEach((waiter) => waiter.resolve(null));
  }

  storeNewEntry(fields) {
    const newEntry = {
      dependencyIds: [],
      ...fields,
      sequence: this.nextSequence++,
      rejection: null,
    };
    return this.runSerially(async () => {
      // A form that was open during mergeClient still holds the replaced id.
      const entry = replaceIds(newEntry, this.idAliases);
      try {
        await this.storage.saveEntry(entry);
      } catch (error) {
        throw new ApiError({ code: 'storage_failed', message: error.message });
      }
      this.setEntries([...this.entries, entry]);
    });
  }

  stallEntry(entry, rejection) {
    return this.replaceEntry({ ...entry, rejection });
  }

  replaceEntry(entry) {
    this.setEntries(this.entries.map((queued) => (queued.id === entry.id ? entry : queued)));
    return this.storage.saveEntry(entry);
  }

  async removeEntry(entry) {
    await this.storage.deleteEntry(entry);
    this.setEntries(this.entries.filter((queued) => queued.id !== entry.id));
    await this.operations[entry.type].onRemoved?.(entry);
  }

  setEntries(entries) {
    this.entries = entries;
    if (this.isOpen) this.onChange(entries, this.idAliases);
  }
}
