import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openNotification } from '../../src/services/notifications/openNotification';
import { endSession } from '../../src/services/session';
import { useCallStore } from '../../src/stores/callStore';
import {
  connectCall,
  emitCall,
  emitSignal,
  listDescriptions,
  OFFERER_ID,
  openApp,
  reopenSocket,
  startOutgoingCall,
} from '../support/calls';
import { fakeSocket } from '../support/fakeSocket';
import { advanceTimers, listSentFrames, pressControl } from '../support/interactions';

describe('signalling', () => {
  test('the higher id waits for the offer and holds earlier candidates', async () => {
    const { webRtc } = await openApp();
    await startOutgoingCall();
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

    await advanceTimers(45_000);

    expect(screen.getByText('Call failed')).toBeTruthy();
    expect(listSentFrames('call.end')).toMatchObject([{ reason: 'failed' }]);
  });

  test('a new socket rebinds to the call', async () => {
    await connectCall();
    await fakeSocket.close();
    expect(screen.getByText('Reconnecting…')).toBeTruthy();

    await reopenSocket();

    expect(listSentFrames('call.accept')).toHaveLength(1);
    expect(screen.getByText('00:01')).toBeTruthy();
  });

  test('a hang-up without a socket is sent after the reconnect', async () => {
    await connectCall();
    await fakeSocket.close();
    await pressControl('Hang up');

    await reopenSocket();

    expect(listSentFrames('call.end')).toHaveLength(1);
  });
});

describe('connected call', () => {
  afterEach(() => act(async () => focusManager.setFocused(undefined)));

  test('keeps the socket open in the background', async () => {
    await connectCall();

    await act(async () => focusManager.setFocused(false));
    await advanceTimers(20_000);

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

    await pressControl('Mute', 'switch');

    expect(connection.transceivers[0].sender.track.enabled).toBe(false);
  });

  test('an audio call can send the back camera', async () => {
    const { connection, webRtc } = await connectCall();

    await pressControl('Camera', 'switch');
    await pressControl('Flip camera');

    expect(connection.transceivers[1].sender.track.facingMode).toBe('environment');
    expect(webRtc.listOpenDevices()).toEqual(['audio', 'video']);
  });

  test('continues as audio when the camera is denied', async () => {
    const { webRtc } = await connectCall();
    webRtc.getUserMedia = jest.fn().mockRejectedValue({ name: 'SecurityError' });

    await pressControl('Camera', 'switch');

    expect(screen.getByText('Camera access is off')).toBeTruthy();
    expect(webRtc.listOpenDevices()).toEqual(['audio']);
  });

  test('Speaker routes audio to the loudspeaker', async () => {
    const { callAudio } = await connectCall();

    await pressControl('Speaker', 'switch');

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

    expect(listSentFrames('call.end')).toHaveLength(1);
    expect(webRtc.listOpenDevices()).toEqual([]);
    expect(connection.connectionState).toBe('closed');
  });
});
