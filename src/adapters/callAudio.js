import InCallManager from 'react-native-incall-manager';

// Alternating pauses and pulses. The library does not repeat it, so it spans the ringing time.
const VIBRATION_PATTERN_MS = [0, ...Array(45).fill(1000)];

export const callAudio = {
  startSession: (isVideo) => InCallManager.start({ media: isVideo ? 'video' : 'audio' }),
  stopSession: () => InCallManager.stop(),
  setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
  startRingtone: () => InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS),
  stopRingtone: () => InCallManager.stopRingtone(),
  startRingback: () => InCallManager.startRingback('_DTMF_'),
  stopRingback: () => InCallManager.stopRingback(),
};
