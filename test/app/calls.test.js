import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openIncomingCall, startCall } from '../../src/services/calls';
import { openNotification } from '../../src/services/notifications/openNotification';
import { endSession } from '../../src/services/session';
import { useCallStore } from '../../src/stores/callStore';
import { fakeSocket } from '../support/fakeSocket';
import { createProfile } from '../support/profiles';
import { mockApi, renderApp } from '../support/renderApp';

const OWN_ID = createProfile({ role: 'owner' }).user.id;
// The participant with the lower id offers.
const ANSWERER_ID = 'z-peer';
const OFFERER_ID = '0-peer';

function createCall({ ownState = 'joined', peerId = ANSWERER_ID, ...fields } = {}) {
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

const RINGING = { status: 'ringing', ownState: 'ringing', callerId: ANSWERER_ID };
const emitCall = (type, fields) => fakeSocket.emitFrame(type, { call: createCall(fields) });
const emitSignal = (fromUserId, signal) =>
  fakeSocket.emitFrame('call.signal', { callId: createCall().id, fromUserId, signal });
const listFrames = (type) =>
  fakeSocket.sentFrames.filter((frame) => frame.type === type).map(({ data }) => data);
const listDescriptions = () =>
  listFrames('call.signal').flatMap(({ signal }) => signal.description?.sdp ?? []);
const pressControl = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const placeCall = (isVideo = false) =>
  act(async () => startCall({ chatId: 'chat-1', title: 'Daniel Kim', isVideo }));

async function openApp(ongoingCalls = []) {
  mockApi.onGet('/calls').reply(200, { items: ongoingCalls });
  mockApi.onGet('/turn-credentials').reply(200, { iceServers: [] });
  const { adapters } = await renderApp({
    url: '/notifications',
    routeOverrides: { notifications: () => null },
  });
  await fakeSocket.open();
  return adapters;
}

async function connectCall({ isVideo } = {}) {
  const adapters = await openApp();
  await placeCall(isVideo);
  await emitCall('call.accept');
  await emitSignal(ANSWERER_ID, { description: { type: 'answer', sdp: 'first' }, offerId: 1 });
  const [connection] = adapters.webRtc.connections;
  await connection.emitConnectionState('connected');
  return { ...adapters, connection };
}

async function reopenSocket() {
  await advanceTime(1000);
  await fakeSocket.open();
}

describe('outgoing call', () => {
  test('plays the ringback until it is answered', async () => {
    const { callAudio } = await openApp();
    await placeCall();
    expect(screen.getByText('Calling…')).toBeTruthy();
    expect(callAudio.startRingback).toHaveBeenCalledTimes(1);

    await emitCall('call.accept');

    expect(screen.getByText('Connecting…')).toBeTruthy();
    expect(callAudio.stopRingback).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['declined', 'Call declined'],
    ['busy', 'On another call'],
    ['missed', 'No answer'],
    ['failed', 'Call failed'],
    ['completed', 'Call ended'],
  ])('endReason=%s shows "%s" and releases the devices', async (endReason, expectedText) => {
    const { webRtc } = await openApp();
    await placeCall(true);
    expect(webRtc.listOpenDevices()).toEqual(['audio', 'video']);

    await emitCall('call.end', { status: 'ended', endReason });

    expect(screen.getByText(expectedText)).toBeTruthy();
    expect(webRtc.listOpenDevices()).toEqual([]);
  });

  test('shows "No connection" while the socket is down', async () => {
    await openApp();
    await fakeSocket.close();
    await placeCall();

    expect(screen.getByText('No connection')).toBeTruthy();
  });

  test('joins the call that the chat already has', async () => {
    await openApp();
    await placeCall();

    await fakeSocket.emitFrame('error', {
      code: 'call_in_progress',
      frameType: 'call.invite',
      id: createCall().id,
      details: { callId: 'call-2' },
    });

    expect(listFrames('call.accept')).toEqual([{ callId: 'call-2' }]);
  });

  test('hanging up during the permission prompt releases the microphone and rings nobody', async () => {
    const { webRtc } = await openApp();
    const { getUserMedia } = webRtc;
    let grantPermission;
    webRtc.getUserMedia = (constraints) =>
      new Promise((resolve) => {
        grantPermission = () => resolve(getUserMedia(constraints));
      });
    await placeCall(true);

    await pressControl('Hang up');
    await act(async () => grantPermission());

    expect(webRtc.listOpenDevices()).toEqual([]);
    expect(listFrames('call.invite')).toEqual([]);
  });

  test('a denied microphone offers the settings', async () => {
    const { webRtc, systemSettings } = await openApp();
    webRtc.getUserMedia = jest.fn().mockRejectedValue({ name: 'SecurityError' });
    await placeCall();

    await pressControl('Open settings');

    expect(screen.getByText('Microphone access is off')).toBeTruthy();
    expect(systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('incoming call', () => {
  test.each([
    ['Answer', 'call.accept'],
    ['Decline', 'call.end'],
  ])('%s sends %s and stops the ringtone', async (label, frameType) => {
    const { callAudio } = await openApp();
    await emitCall('call.invite', RINGING);

    await pressControl(label);

    expect(listFrames(frameType)).toEqual([{ callId: 'call-1' }]);
    expect(callAudio.stopRingtone).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['missed', 'Missed call'],
    ['answeredElsewhere', 'Answered on another phone'],
  ])('endReason=%s shows "%s" briefly', async (endReason, expectedText) => {
    await openApp();
    await emitCall('call.invite', RINGING);

    await emitCall('call.end', { ...RINGING, status: 'ended', endReason });
    expect(screen.getByText(expectedText)).toBeTruthy();
    await advanceTime(3000);

    expect(screen.queryByText(expectedText)).toBeNull();
  });

  test('rings for an invite sent while the socket was down', async () => {
    await openApp([createCall(RINGING)]);

    expect(await screen.findByText('Incoming call')).toBeTruthy();
  });

  test.each([
    ['ringing', 1],
    ['ended', 0],
  ])('a push for a call with status=%s rings %i times', async (status, expectedCount) => {
    const { callAudio } = await openApp();
    mockApi.onGet('/calls/call-1').reply(200, createCall({ ...RINGING, status }));

    await act(() => openIncomingCall('call-1'));

    expect(callAudio.startRingtone).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('signalling', () => {
  test('the higher id waits for the offer and holds earlier candidates', async () => {
    const { webRtc } = await openApp();
    await placeCall();
    await emitCall('call.accept', { peerId: OFFERER_ID });

    await emitSignal(OFFERER_ID, { candidate: { candidate: 'early' } });
    await emitSignal(OFFERER_ID, { description: { type: 'offer' }, offerId: 1 });

    expect(listDescriptions()).toEqual(['answer']);
    expect(webRtc.connections[0].candidates).toEqual([{ candidate: 'early' }]);
  });

  test('lost media restarts ICE', async () => {
    const { connection } = await connectCall();

    await connection.emitConnectionState('disconnected');

    expect(screen.getByText('Reconnecting…')).toBeTruthy();
    expect(listDescriptions()).toEqual(['initial', 'restart']);
  });

  test('the call fails after 45 seconds without media', async () => {
    const { connection } = await connectCall();
    await connection.emitConnectionState('failed');

    await advanceTime(45_000);

    expect(screen.getByText('Call failed')).toBeTruthy();
    expect(listFrames('call.end')).toMatchObject([{ reason: 'failed' }]);
  });

  test('a new socket rebinds to the call', async () => {
    await connectCall();
    await fakeSocket.close();
    expect(screen.getByText('Reconnecting…')).toBeTruthy();

    await reopenSocket();

    expect(listFrames('call.accept')).toHaveLength(1);
    expect(screen.getByText('00:01')).toBeTruthy();
  });

  test('a hang-up without a socket is sent after the reconnect', async () => {
    await connectCall();
    await fakeSocket.close();
    await pressControl('Hang up');

    await reopenSocket();

    expect(listFrames('call.end')).toHaveLength(1);
  });
});

describe('connected call', () => {
  afterEach(() => act(async () => focusManager.setFocused(undefined)));

  test('keeps the socket open in the background', async () => {
    await connectCall();

    await act(async () => focusManager.setFocused(false));
    await advanceTime(20_000);

    expect(fakeSocket.connections.at(-1).isClosed).toBe(false);
  });

  test('answers a ping request in the background', async () => {
    await connectCall();
    await act(async () => focusManager.setFocused(false));
    const sendSpy = jest.spyOn(fakeSocket.connections.at(-1), 'send');

    await fakeSocket.emitFrame('ping.request', {});

    expect(sendSpy.mock.calls).toEqual([['{"type":"ping","data":{}}']]);
  });

  test('opening a notification minimises it', async () => {
    await connectCall();

    await act(async () => openNotification({ recordType: 'unknown' }));

    expect(useCallStore.getState().call).toMatchObject({ status: 'connected', isMinimized: true });
  });

  test('shows the name of a peer once when it is also the subtitle', async () => {
    await connectCall();

    await emitCall('call.accept', { title: 'Northside Wheels', subtitle: 'Daniel Kim' });

    expect(screen.getAllByText('Daniel Kim')).toHaveLength(1);
  });

  test('Mute disables the sent audio track', async () => {
    const { connection } = await connectCall();

    await pressControl('Mute');

    expect(connection.transceivers[0].sender.track.enabled).toBe(false);
  });

  test('an audio call can send the back camera', async () => {
    const { connection, webRtc } = await connectCall();

    await pressControl('Camera');
    await pressControl('Flip camera');

    expect(connection.transceivers[1].sender.track.facingMode).toBe('environment');
    expect(webRtc.listOpenDevices()).toEqual(['audio', 'video']);
  });

  test('continues as audio when the camera is denied', async () => {
    const { webRtc } = await connectCall();
    webRtc.getUserMedia = jest.fn().mockRejectedValue({ name: 'SecurityError' });

    await pressControl('Camera');

    expect(screen.getByText('Camera access is off')).toBeTruthy();
    expect(webRtc.listOpenDevices()).toEqual(['audio']);
  });

  test('Speaker routes audio to the loudspeaker', async () => {
    const { callAudio } = await connectCall();

    await pressControl('Speaker');

    expect(callAudio.setSpeakerOn).toHaveBeenCalledWith(true);
  });

  test('the back button minimises it', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await connectCall();

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByLabelText('Return to call')).toBeTruthy();
  });

  test('sign-out leaves it and releases the devices', async () => {
    const { connection, webRtc } = await connectCall({ isVideo: true });

    await act(endSession);

    expect(listFrames('call.end')).toHaveLength(1);
    expect(webRtc.listOpenDevices()).toEqual([]);
    expect(connection.connectionState).toBe('closed');
  });
});
