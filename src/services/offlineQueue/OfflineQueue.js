import { ApiError } from '../../utils/errors';
import { selectActiveEntries } from './entries';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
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
  nextSequence = 0;
  isOpen = false;
  isSending = false;
  retryDelayMs = MIN_RETRY_DELAY_MS;
  retryTimer = null;
  /** Maps an entry id to the `{resolve, reject}` of the form that awaits its result. */
  waiters = new Map();

  constructor({ storage, operations, isOnline, onChange, onError }) {
    this.storage = storage;
    this.operations = operations;
    this.isOnline = isOnline;
    this.onChange = onChange;
    this.onError = onError;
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
    clearTimeout(this.retryTimer);
    this.releaseWaiters();
  }

  /**
   * Stores a write. Resolves with the server's response, or with null when the write stays queued.
   * If the server rejects it meanwhile, it is removed and the error is thrown to the caller.
   */
  async submitEntry(fields) {
    const entry = { dependencyIds: [], ...fields, sequence: this.nextSequence++, rejection: null };
    try {
      await this.storage.saveEntry(entry);
    } catch (error) {
      throw new ApiError({ code: 'storage_failed', message: error.message });
    }
    this.setEntries([...this.entries, entry]);
    if (!this.isOnline()) return null;

    const result = this.waitForResult(entry);
    this.resumeSending();
    return result;
  }

  /** Sends now, without waiting for the current retry delay. */
  resumeSending() {
    clearTimeout(this.retryTimer);
    if (!this.isSending) this.sendEntries();
  }

  async sendEntries() {
    this.isSending = true;
    try {
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
        await this.sendEntry(entry);
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
      }
    } catch (error) {
      if (!(error instanceof ApiError)) this.onError(error);
      this.scheduleRetry();
    }
    this.isSending = false;
    this.releaseWaiters();
  }

  findNextEntry() {
    return this.isOpen && this.isOnline() ? selectActiveEntries(this.entries)[0] : undefined;
  }

  async sendEntry(entry) {
    let response;
    try {
      response = await this.operations[entry.type].sendRequest(entry);
    } catch (error) {
      if (!isRejection(error)) throw error;
      if (this.isOpen) await this.rejectEntry(entry, error);
      return;
    }
    if (this.isOpen) await this.confirmEntry(entry, response);
  }

  async confirmEntry(entry, response) {
    // The cache takes the result before the overlay goes, so the change never disappears.
    this.operations[entry.type].onConfirmed(entry, response);
    await this.removeEntry(entry);
    this.waiters.get(entry.id)?.resolve(response);
  }

  async rejectEntry(entry, error) {
    this.operations[entry.type].onRejected(entry);
    const waiter = this.waiters.get(entry.id);
    if (waiter) {
      waiter.reject(error);
      await this.removeEntry(entry);
      return;
    }
    await this.replaceEntry({ ...entry, rejection: { code: error.code, details: error.details } });
  }

  scheduleRetry() {
    if (!this.isOpen) return;
    this.retryTimer = setTimeout(() => this.resumeSending(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  waitForResult(entry) {
    let timer;
    const result = new Promise((resolve, reject) => {
      this.waiters.set(entry.id, { resolve, reject });
      timer = setTimeout(() => resolve(null), RESULT_TIMEOUT_MS);
    });
    return result.finally(() => {
      clearTimeout(timer);
      this.waiters.delete(entry.id);
    });
  }

  releaseWaiters() {
    this.waiters.forEach((waiter) => waiter.resolve(null));
  }

  async replaceEntry(entry) {
    await this.storage.saveEntry(entry);
    this.setEntries(this.entries.map((queued) => (queued.id === entry.id ? entry : queued)));
  }

  async removeEntry(entry) {
    await this.storage.deleteEntry(entry);
    this.setEntries(this.entries.filter((queued) => queued.id !== entry.id));
  }

  setEntries(entries) {
    if (!this.isOpen) return;
    this.entries = entries;
    this.onChange(entries);
  }
}
