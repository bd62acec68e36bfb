import { setAudioModeAsync } from 'expo-audio';

import { selectIsInCall, useCallStore } from '../../stores/callStore';
import { showToast } from '../../stores/toastStore';

/** Does nothing during a call, which owns the audio session. */
export async function setAudioMode({ allowsRecording }) {
  if (selectIsInCall(useCallStore.getState())) return;
  await setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** Returns false, and tells the user why, while a call owns the audio session. */
export function checkAudioAvailable() {
  if (!selectIsInCall(useCallStore.getState())) return true;
  showToast('Available after the call', { tone: 'info' });
  return false;
}
