import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';

import { callAudio } from '../../src/adapters/callAudio';
import { webRtc } from '../../src/adapters/webRtc';
import { mockAppState } from './mockAppState';

jest.mock('react-native-background-actions', () => ({ start: jest.fn() }));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() } }));

let setAppState;

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android', 34);
  setAppState = mockAppState();
  BackgroundService.start.mockResolvedValue();
});

describe('microphone service', () => {
  afterEach(() => callAudio.stopSession());

  test('starts with a call on Android', () => {
    callAudio.startSession(false);

    const [, options] = BackgroundService.start.mock.lastCall;
    expect(options.foregroundServiceType).toEqual(['microphone']);
  });

  test('does not start on iOS', () => {
    setPlatform('ios', '18.0');

    callAudio.startSession(false);

    expect(BackgroundService.start).not.toHaveBeenCalled();
  });

  test('waits until the app is in the foreground', () => {
    setAppState('background');
    callAudio.startSession(false);
    expect(BackgroundService.start).not.toHaveBeenCalled();

    setAppState('active');

    expect(BackgroundService.start).toHaveBeenCalledTimes(1);
  });

  test('does not restart when the app returns to the foreground', () => {
    callAudio.startSession(false);

    setAppState('background');
    setAppState('active');

    expect(BackgroundService.start).toHaveBeenCalledTimes(1);
  });

  test('does not start for a call that ended in the background', () => {
    setAppState('background');
    callAudio.startSession(false);

    callAudio.stopSession();
    setAppState('active');

    expect(BackgroundService.start).not.toHaveBeenCalled();
  });

  test('runs its task until the call ends', async () => {
    callAudio.startSession(false);
    const [runTask] = BackgroundService.start.mock.lastCall;
    await expect(Promise.race([runTask(), 'running'])).resolves.toBe('running');

    callAudio.stopSession();

    await expect(Promise.race([runTask(), 'running'])).resolves.toBeUndefined();
  });

  test('reports a failed start', async () => {
    BackgroundService.start.mockRejectedValue(new Error('Task icon not found'));

    const error = await new Promise((onError) => callAudio.startSession(false, onError));

    expect(error.message).toBe('Task icon not found');
  });
});

test.each([
  { isVideo: false, isOn: true, expectedFlag: true },
  { isVideo: false, isOn: false, expectedFlag: null },
  { isVideo: true, isOn: false, expectedFlag: false },
])(
  'speaker isOn=$isOn with isVideo=$isVideo sets the route flag to $expectedFlag',
  ({ isVideo, isOn, expectedFlag }) => {
    callAudio.startSession(isVideo);

    callAudio.setSpeakerOn(isOn);

    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expectedFlag);
  },
);

test('the ringtone has a native timeout of 50 seconds', () => {
  callAudio.startRingtone();

  expect(InCallManager.startRingtone.mock.lastCall[3]).toBe(50);
});

describe('Bluetooth permission', () => {
  beforeEach(() => jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied'));

  test.each([
    { name: 'android', version: 31, kind: 'audio', expectedCount: 1 },
    { name: 'android', version: 31, kind: 'video', expectedCount: 0 },
    { name: 'android', version: 30, kind: 'audio', expectedCount: 0 },
    { name: 'ios', version: '18.0', kind: 'audio', expectedCount: 0 },
  ])(
    'is requested $expectedCount times for $kind on $name $version',
    async ({ name, version, kind, expectedCount }) => {
      setPlatform(name, version);

      await webRtc.getUserMedia({ [kind]: true });

      expect(PermissionsAndroid.request).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('is not required to open the microphone', async () => {
    mediaDevices.getUserMedia.mockResolvedValue({ id: 'stream-1' });

    await expect(webRtc.getUserMedia({ audio: true })).resolves.toEqual({ id: 'stream-1' });
  });
});

test('releasing a stream stops its tracks and frees the device', () => {
  const track = { stop: jest.fn() };
  const stream = { getTracks: () => [track], release: jest.fn() };

  webRtc.releaseStream(stream);

  expect(track.stop).toHaveBeenCalledTimes(1);
  expect(stream.release).toHaveBeenCalledTimes(1);
});
