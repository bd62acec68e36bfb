const PING_INTERVAL_MS = 20_000;
const PONG_TIMEOUT_MS = 10_000;
const OPEN_TIMEOUT_MS = 15_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The jitter spreads out the phones that a server restart disconnected at once. */
function calculateRetryDelay(failureCount) {
  const maxDelay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (maxDelay * (1 + Math.random())) / 2;
}

/** Keeps one WebSocket open between `start` and `stop`. */
export class ReconnectingSocket {
  isStarted = false;
  isOpen = false;
  webSocket = null;
  // Each state waits for one event at a time: the handshake, the next ping, a pong or a retry.
  timerId = null;
  attemptId = 0;
  failureCount = 0;

  /** @param {{WebSocket: Function, fetchUrl: Function, onFrame: Function, onStatusChange: Function}} options */
  constructor(options) {
    this.options = options;
  }

  /** Connects without waiting for a pending retry, or checks that the open socket still works. */
  start() {
    if (this.isOpen) {
      this.sendPing();
      return;
    }
    if (!this.isStarted) this.options.onStatusChange('connecting');
    this.isStarted = true;
    this.failureCount = 0;
    this.releaseSocket();
    this.openSocket();
  }

  stop() {
    this.isStarted = false;
    this.releaseSocket();
    this.options.onStatusChange('disconnected');
  }

  sendFrame(type, data = {}) {
    if (!this.isOpen) return false;
    this.webSocket.send(JSON.stringify({ type, data }));
    return true;
  }

  async openSocket() {
    const { attemptId } = this;
    try {
      const url = await this.options.fetchUrl();
      if (attemptId === this.attemptId) this.attachSocket(new this.options.WebSocket(url));
    } catch {
      // httpClient ends the session on a 401, which stops this socket. Other failures are retried.
      if (attemptId === this.attemptId) this.scheduleRetry();
    }
  }

  attachSocket(webSocket) {
    this.webSocket = webSocket;
    webSocket.onopen = () => this.handleOpen();
    webSocket.onmessage = (event) => this.handleFrame(JSON.parse(event.data));
    // An error event is always followed by a close event.
    webSocket.onclose = () => this.scheduleRetry();
    this.setTimer(() => this.scheduleRetry(), OPEN_TIMEOUT_MS);
  }

  /** Does not wait for the close event, which can take minutes on a dead connection. */
  releaseSocket() {
    clearTimeout(this.timerId);
    this.attemptId += 1;
    this.isOpen = false;
    if (!this.webSocket) return;

    Object.assign(this.webSocket, { onopen: null, onmessage: null, onclose: null });
    this.webSocket.close();
    this.webSocket = null;
  }

  handleOpen() {
    this.isOpen = true;
    this.schedulePing();
    this.options.onStatusChange('connected');
  }

  handleFrame(frame) {
    if (frame.type !== 'pong') {
      this.options.onFrame(frame);
      return;
    }
    // Resetting on open would defeat the backoff when a server accepts and then closes.
    this.failureCount = 0;
    this.schedulePing();
  }

  schedulePing() {
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
  }

  sendPing() {
    this.setTimer(() => this.scheduleRetry(), PONG_TIMEOUT_MS);
    this.sendFrame('ping');
  }

  scheduleRetry() {
    this.releaseSocket();
    this.setTimer(() => this.openSocket(), calculateRetryDelay(this.failureCount));
    this.failureCount += 1;
    this.options.onStatusChange('disconnected');
  }

  setTimer(callback, delayMs) {
    clearTimeout(this.timerId);
    this.timerId = setTimeout(callback, delayMs);
  }
}
