import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { AttachButton } from '../../src/components/chatMedia/AttachButton';
import { AttachmentContent } from '../../src/components/chatMedia/AttachmentContent';
import { VoiceRecorder } from '../../src/components/chatMedia/VoiceRecorder';
import { useVoicePlaybackScope } from '../../src/hooks/useVoicePlayback';
import { useCallStore } from '../../src/stores/callStore';
import { resampleLevels } from '../../src/utils/waveform';
import { fakeMicrophone } from '../support/fakeAudio';
import { advanceTimers } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const onSend = jest.fn();

function createVoiceMessage(id) {
  const attachment = { id, url: `/media/${id}.m4a`, durationMs: 20_000, waveform: [10, 90] };
  return { id, chatId: 'chat-1', kind: 'voice', attachment };
}

function MediaHarness() {
  useVoicePlaybackScope();
  return (
    <>
      <AttachmentContent message={createVoiceMessage('voice-1')} />
      <AttachmentContent message={createVoiceMessage('voice-2')} />
      <AttachButton onSend={onSend} />
      <VoiceRecorder onSend={onSend} onRecordingChange={() => {}} />
    </>
  );
}

const renderHarness = () =>
  renderApp({ url: '/harness', routeOverrides: { harness: MediaHarness } });

async function pressFirstButton(name) {
  const [button] = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function fireRecordEvent(eventName, pageX = 350) {
  const button = screen.getByLabelText('Record voice message');
  return act(async () => fireEvent(button, eventName, { nativeEvent: { pageX } }));
}

async function holdRecordButton(durationMs) {
  await fireRecordEvent('responderGrant');
  await advanceTimers(durationMs);
}

function setCallStatus(status) {
  const call = status && { id: 'call-1', chatId: 'chat-1', title: 'Tom', status, peers: [] };
  return act(async () => useCallStore.setState({ call }));
}

async function playNextMessage() {
  await pressFirstButton('Play voice message');
  const player = createAudioPlayer.mock.results.at(-1).value;
  act(() => player.emitStatus({ isLoaded: true }));
  act(() => player.emitStatus({ isLoaded: true, playing: true, currentTime: 3 }));
  return player;
}

beforeEach(() => {
  onSend.mockClear();
  useCallStore.setState({ call: null });
});

describe('voice recording', () => {
  test('release sends the duration and the measured levels', async () => {
    await renderHarness();

    await holdRecordButton(4000);
    await fireRecordEvent('responderRelease');

    expect(onSend.mock.calls).toMatchObject([
      [{ kind: 'voice', file: { durationMs: 4000, waveform: Array(64).fill(50) } }],
    ]);
  });

  test('sliding left discards the recording', async () => {
    await renderHarness();

    await holdRecordButton(2000);
    await fireRecordEvent('responderMove', 200);
    await fireRecordEvent('responderRelease');

    expect(onSend).not.toHaveBeenCalled();
    expect(fakeMicrophone.isRecording).toBe(false);
  });

  test('a short tap shows a hint and sends nothing', async () => {
    await renderHarness();

    await holdRecordButton(200);
    await fireRecordEvent('responderRelease');

    expect(screen.getByText('Hold to record, release to send')).toBeOnTheScreen();
    expect(onSend).not.toHaveBeenCalled();
  });

  test('a screen reader recording stops at 5 minutes and can be sent', async () => {
    await renderHarness();

    await fireRecordEvent('accessibilityTap');
    await advanceTimers(301_000);
    expect(fakeMicrophone.isRecording).toBe(false);
    await pressFirstButton('Send voice message');

    expect(onSend.mock.calls).toMatchObject([[{ file: { durationMs: 300_000 } }]]);
  });

  test('a call turns the microphone off and keeps the recording', async () => {
    await renderHarness();
    await holdRecordButton(2000);

    await setCallStatus('incoming');
    expect(fakeMicrophone.isRecording).toBe(false);
    await setCallStatus(null);
    await pressFirstButton('Send voice message');

    expect(onSend.mock.calls).toMatchObject([[{ file: { durationMs: 2000 } }]]);
  });

  test('unmounting turns the microphone off', async () => {
    await renderHarness();
    await holdRecordButton(2000);

    screen.unmount();
    await advanceTimers(0);

    expect(fakeMicrophone.isRecording).toBe(false);
  });

  test('granting the permission at the prompt starts no recording', async () => {
    getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await renderHarness();

    await holdRecordButton(1000);

    expect(fakeMicrophone.isRecording).toBe(false);
  });

  test('a denied permission offers the system settings', async () => {
    getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    const { adapters } = await renderHarness();

    await holdRecordButton(1000);
    await pressFirstButton('Open settings');

    expect(adapters.systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('voice playback', () => {
  test.each([
    ['another message plays', playNextMessage],
    ['a call starts', () => setCallStatus('incoming')],
    ['a recording starts', () => holdRecordButton(100)],
    ['the screen unmounts', () => screen.unmount()],
  ])('the player is released when %s', async (_name, interruptPlayback) => {
    await renderHarness();
    const player = await playNextMessage();

    await interruptPlayback();

    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test('playback starts at the position chosen before loading', async () => {
    await renderHarness();
    const [seekBar] = screen.getAllByLabelText('Voice message position');

    fireEvent(seekBar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    const player = await playNextMessage();

    expect(player.seekTo).toHaveBeenCalledWith(2);
  });

  test('a playback error is shown', async () => {
    await renderHarness();
    const player = await playNextMessage();

    act(() => player.emitStatus({ error: 'Source error' }));

    expect(screen.getByText('This voice message didn’t play')).toBeOnTheScreen();
  });

  test('resampling keeps the peak of each interval', () => {
    expect(resampleLevels([0, 80, 10, 20, 100, 5], 3)).toEqual([80, 20, 100]);
  });
});

test('a video over 100 MB is refused, and the rest of the selection is sent', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { type: 'video', uri: 'file:///long.mp4', fileSize: 104_857_601, duration: 600_000 },
      { type: 'video', uri: 'file:///short.MOV', fileSize: 104_857_600, duration: 12_000.4 },
    ],
  });
  await renderHarness();

  await pressFirstButton('Attach photo or video');
  await pressFirstButton(/^Library/);

  expect(await screen.findByText(/This video is over 100 MB/)).toBeOnTheScreen();
  expect(onSend.mock.calls).toMatchObject([
    [{ kind: 'video', file: { contentType: 'video/quicktime', durationMs: 12_000 } }],
  ]);
});
