import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';

import { checkAudioAvailable } from '../services/chatMedia/audioMode';
import {
  createRecordingSession,
  requestMicrophoneAccess,
  storeRecording,
} from '../services/chatMedia/voiceRecording';
import { reportError } from '../services/crashReports';
import { playLightHaptic } from '../services/haptics';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errors';
import { useMediaInterruption } from './useMediaInterruption';

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const INITIAL_PROGRESS = { durationMs: 0, levels: [] };

function showHoldHint() {
  showToast('Hold to record, release to send', { tone: 'info' });
}

/**
 * `mode` is "idle", "hold", "handsFree" or "stopped". An interrupted recording is "stopped":
 * the microphone is off, and the user still chooses between sending and deleting it.
 */
export function useVoiceRecording({ onSend, onRecordingChange, onAccessDenied }) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const sessionRef = useRef(null);
  const [mode, setMode] = useState('idle');
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  function changeMode(nextMode) {
    setMode(nextMode);
    onRecordingChange(nextMode !== 'idle');
  }

  async function closeSession() {
    const session = sessionRef.current;
    sessionRef.current = null;
    changeMode('idle');
    return session?.stopRecording();
  }

  function cancelRecording() {
    closeSession().catch(reportError);
  }

  function handleFailure(error) {
    cancelRecording();
    showToast('The voice message wasn’t recorded', {
      tone: 'danger',
      detail: getErrorMessage(error),
    });
  }

  function interruptRecording() {
    const session = sessionRef.current;
    session?.stopRecording().then((recording) => {
      if (sessionRef.current !== session) return;
      if (recording) changeMode('stopped');
      else cancelRecording();
    }, handleFailure);
  }

  async function startRecording(requestedMode) {
    if (sessionRef.current || !checkAudioAvailable()) return;
    const session = createRecordingSession(recorder, {
      onProgress: setProgress,
      onInterrupt: interruptRecording,
    });
    sessionRef.current = session;

    const access = await requestMicrophoneAccess();
    if (access !== 'granted') {
      // The system prompt takes the touch, so no release would end this recording.
      cancelRecording();
      if (access === 'denied') onAccessDenied();
      else showHoldHint();
      return;
    }
    if (sessionRef.current !== session) return;

    playLightHaptic();
    setProgress(INITIAL_PROGRESS);
    changeMode(requestedMode);
    await session.startRecording();
  }

  async function sendRecording() {
    if (!sessionRef.current) return;
    const recording = await closeSession();
    if (recording) await onSend(await storeRecording(recording));
    else showHoldHint();
  }

  useMediaInterruption(interruptRecording);

  useEffect(
    () => () => {
      // Rejects if useAudioRecorder has already released the recorder, which also stops it.
      sessionRef.current?.stopRecording().catch(() => {});
      sessionRef.current = null;
    },
    [],
  );

  return {
    mode,
    progress,
    startRecording: (requestedMode) => startRecording(requestedMode).catch(handleFailure),
    sendRecording: () => sendRecording().catch(handleFailure),
    cancelRecording,
    interruptRecording,
  };
}
