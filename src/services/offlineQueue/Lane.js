const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends entries one at a time, and backs off while `sendEntry` throws. */
export class Lane {
  /** The entry in flight, if any. */
  currentEntry = undefined;
  retryDelayMs = MIN_RETRY_DELAY_MS;
  retryTimer = null;

  constructor({ findNextEntry, sendEntry, onFailure, onIdle }) {
    this.findNextEntry = findNextEntry;
    this.sendEntry = sendEntry;
    this.onFailure = onFailure;
    this.onIdle = onIdle;
  }

  /** Starts sending, unless the lane is sending or waiting to retry. */
  startSending() {
    if (!this.currentEntry && !this.retryTimer) this.sendEntries();
  }

  /** Starts sending without waiting for the retry delay. */
  resumeSending() {
    this.cancelRetry();
    this.startSending();
  }

  cancelRetry() {
    clearTimeout(this.retryTimer);
    this.retryTimer = null;
  }

  async sendEntries() {
    try {
      this.currentEntry = this.findNextEntry();
      while (this.currentEntry) {
        await this.sendEntry(this.currentEntry);
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
        this.currentEntry = this.findNextEntry();
      }
    } catch (error) {
      this.currentEntry = undefined;
      this.onFailure(error);
      if (this.findNextEntry()) this.scheduleRetry();
    }
    this.onIdle();
  }

  scheduleRetry() {
    this.retryTimer = setTimeout(() => this.resumeSending(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
