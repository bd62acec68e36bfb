import { act, screen } from '@testing-library/react-native';

import { openIncomingCall } from '../../src/services/calls';
import { createCall, emitCall, openApp, RINGING, startOutgoingCall } from '../support/calls';
import { createMessage } from '../support/chats';
import { fakeSocket } from '../support/fakeSocket';
import { advanceTimers, listSentFrames, pressControl } from '../support/interactions';
import { mockApi } from '../support/renderApp';

describe('outgoing call', () => {
  test('plays the ringback until it is answered', async () => {
    const { callAudio } = await openApp();
    await startOutgoingCall();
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
    await startOutgoingCall(true);
    expect(webRtc.listOpenDevices()).toEqual(['audio', 'video']);

    await emitCall('call.end', { status: 'ended', endReason });

    expect(screen.getByText(expectedText)).toBeTruthy();
    expect(webRtc.listOpenDevices()).toEqual([]);
  });

  test('shows "No connection" while the socket is down', async () => {
    await openApp();
    await fakeSocket.close();
    await startOutgoingCall();

    expect(screen.getByText('No connection')).toBeTruthy();
  });

  test('joins the call that the chat already has', async () => {
    await openApp();
    await startOutgoingCall();

    await fakeSocket.emitFrame('error', {
      code: 'call_in_progress',
      frameType: 'call.invite',
      id: createCall().id,
      details: { callId: 'call-2' },
    });

    expect(listSentFrames('call.accept')).toEqual([{ callId: 'call-2' }]);
  });

  test('hanging up during the permission prompt releases the microphone and rings nobody', async () => {
    const { webRtc } = await openApp();
    const { getUserMedia } = webRtc;
    let grantPermission;
    webRtc.getUserMedia = (constraints) =>
      new Promise((resolve) => {
        grantPermission = () => resolve(getUserMedia(constraints));
      });
    await startOutgoingCall(true);

    await pressControl('Hang up');
    await act(async () => grantPermission());

    expect(webRtc.listOpenDevices()).toEqual([]);
    expect(listSentFrames('call.invite')).toEqual([]);
  });

  test('a denied microphone offers the settings', async () => {
    const { webRtc, systemSettings } = await openApp();
    webRtc.getUserMedia = jest.fn().mockRejectedValue({ name: 'SecurityError' });
    await startOutgoingCall();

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

    expect(listSentFrames(frameType)).toEqual([{ callId: 'call-1' }]);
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
    await advanceTimers(3000);

    expect(screen.queryByText(expectedText)).toBeNull();
  });

  test.each([
    ['call-1', 0],
    ['call-0', 1],
  ])('while call-1 rings, the line of missed %s shows %i toasts', async (id, expectedCount) => {
    await openApp();
    await emitCall('call.invite', RINGING);

    const call = { id, outcome: 'missed' };
    await fakeSocket.emitFrame('message.new', createMessage(1, { kind: 'call', call }));

    const toasts = screen.queryAllByText('Missed call', { includeHiddenElements: true });
    expect(toasts).toHaveLength(expectedCount);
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
