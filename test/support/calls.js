import { act } from '@testing-library/react-native';

import { startCall } from '../../src/services/calls';
import { useCallStore } from '../../src/stores/callStore';
import { fakeSocket } from './fakeSocket';
import { advanceTimers, listSentFrames } from './interactions';
import { createProfile } from './profiles';
import { mockApi, renderApp } from './renderApp';

const OWN_ID = createProfile({ role: 'owner' }).user.id;
// The participant with the lower id offers.
export const ANSWERER_ID = 'z-peer';
export const OFFERER_ID = '0-peer';

export function createCall({ ownState = 'joined', peerId = ANSWERER_ID, ...fields } = {}) {
  return {
    id: useCallStore.getState().call?.id ?? 'call-1',
    chatId: 'chat-1',
    title: 'Daniel Kim',
    isVideo: false,
    callerId: OWN_ID,
    status: 'active',
    participants: [
      { userId: OWN_ID, name: 'Olivia Grant', state: ownState },
      { userId: peerId, name: 'Daniel Kim', state: 'joined' },
    ],
    ...fields,
  };
}

export const RINGING = { status: 'ringing', ownState: 'ringing', callerId: ANSWERER_ID };
export const emitCall = (type, fields) => fakeSocket.emitFrame(type, { call: createCall(fields) });
export const emitSignal = (fromUserId, signal) =>
  fakeSocket.emitFrame('call.signal', { callId: createCall().id, fromUserId, signal });
export const listDescriptions = () =>
  listSentFrames('call.signal').flatMap(({ signal }) => signal.description?.sdp ?? []);
export const startOutgoingCall = (isVideo = false) =>
  act(async () => startCall({ chatId: 'chat-1', title: 'Daniel Kim', isVideo }));

export async function openApp(ongoingCalls = []) {
  mockApi.onGet('/calls').reply(200, { items: ongoingCalls });
  mockApi.onGet('/turn-credentials').reply(200, { iceServers: [] });
  const { adapters } = await renderApp({
    url: '/notifications',
    routeOverrides: { notifications: () => null },
  });
  await fakeSocket.open();
  return adapters;
}

export async function connectCall({ isVideo } = {}) {
  const adapters = await openApp();
  await startOutgoingCall(isVideo);
  await emitCall('call.accept');
  await emitSignal(ANSWERER_ID, { description: { type: 'answer', sdp: 'first' }, offerId: 1 });
  const [connection] = adapters.webRtc.connections;
  await connection.emitConnectionState('connected');
  return { ...adapters, connection };
}

export async function reopenSocket() {
  await advanceTimers(1000);
  await fakeSocket.open();
}
