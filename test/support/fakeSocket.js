import { act, waitFor } from '@testing-library/react-native';

/** The WebSocket adapter of tests. An instance stays connecting until `fakeSocket.open()`. */
export class FakeWebSocket {
  isClosed = false;

  constructor(url) {
    this.url = url;
    fakeSocket.connections.push(this);
  }

  send(text) {
    const frame = JSON.parse(text);
    if (frame.type !== 'ping') fakeSocket.sentFrames.push(frame);
    else if (fakeSocket.answersPings) this.receiveFrame({ type: 'pong', data: {} });
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }

  receiveFrame(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }
}

async function actOnConnection(callback) {
  await waitFor(() => expect(fakeSocket.connections.at(-1)?.isClosed).toBe(false));
  await act(async () => callback(fakeSocket.connections.at(-1)));
}

/** Plays the server's side of the app's current connection. */
export const fakeSocket = {
  connections: [],
  /** The frames that the app has sent, except pings. */
  sentFrames: [],
  answersPings: true,

  open: () => actOnConnection((connection) => connection.onopen()),
  close: () => actOnConnection((connection) => connection.close()),
  emitFrame: (type, data) => fakeSocket.replayFrames([{ type, data }]),
  replayFrames: (frames) =>
    actOnConnection((connection) => frames.forEach((frame) => connection.receiveFrame(frame))),
};

beforeEach(() => {
  Object.assign(fakeSocket, { connections: [], sentFrames: [], answersPings: true });
});
