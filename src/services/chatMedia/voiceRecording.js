import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { createSerialRunner } from '../../utils/serialRunner';
import { convertDecibelsToLevel, resampleLevels } from '../../utils/waveform';
import { storeFile } from '../media/mediaStorage';
import { setAudioMode } from './audioMode';
import { stopVoicePlayback } from './voicePlayback';

export const MAX_VOICE_DURATION_MS = 5 * 60_000;
const MIN_VOICE_DURATION_MS = 700;
const METERING_INTERVAL_MS = 80;
const WAVEFORM_SAMPLE_COUNT = 64;

// A recorder cannot be prepared while its previous recording is still stopping.
const runSerially = createSerialRunner();

/** @returns {Promise<'granted' | 'grantedAfterPrompt' | 'denied'>} */
export async function requestMicrophoneAccess() {
  if ((await getRecordingPermissionsAsync()).granted) return 'granted';
  return (await requestRecordingPermissionsAsync()).granted ? 'grantedAfterPrompt' : 'denied';
}

/**
 * One recording. `stopRecording` is safe at any time, also before `startRecording` has resolved.
 * @param {import('expo-audio').AudioRecorder} recorder
 * @param {object} listeners
 * @param {(progress: {durationMs: number, levels: number[]}) => void} listeners.onProgress
 * @param {() => void} listeners.onInterrupt The limit was reached, or the system took the microphone.
 */
export function createRecordingSession(recorder, { onProgress, onInterrupt }) {
  let progress = { durationMs: 0, levels: [] };
  let meteringTimer = null;
  let stopResult = null;

  function sampleStatus() {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    if (isRecording) {
      progress = {
        durationMs: Math.min(Math.round(durationMillis), MAX_VOICE_DURATION_MS),
        levels: [...progress.levels, convertDecibelsToLevel(metering)],
      };
      onProgress(progress);
    }
    if (!isRecording || progress.durationMs === MAX_VOICE_DURATION_MS) onInterrupt();
  }

  async function openMicrophone() {
    if (stopResult) return;
    stopVoicePlayback();
    await setAudioMode({ allowsRecording: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    meteringTimer = setInterval(sampleStatus, METERING_INTERVAL_MS);
  }

  async function closeMicrophone() {
    if (meteringTimer === null) return null;
    clearInterval(meteringTimer);
    try {
      await recorder.stop();
    } finally {
      await setAudioMode({ allowsRecording: false });
    }
    return progress.durationMs < MIN_VOICE_DURATION_MS ? null : { uri: recorder.uri, ...progress };
  }

  return {
    startRecording: () => runSerially(openMicrophone),
    /** Resolves with the recording, or with null if it is too short to send. Idempotent. */
    stopRecording() {
      stopResult ??= runSerially(closeMicrophone);
      return stopResult;
    },
  };
}

/** Resolves with the `kind` and `file` of the recording's message. */
export async function storeRecording({ uri, durationMs, levels }) {
  const fileName = await storeFile(uri, 'm4a');
  const waveform = resampleLevels(levels, WAVEFORM_SAMPLE_COUNT);
  return { kind: 'voice', file: { fileName, contentType: 'audio/mp4', durationMs, waveform } };
}
