import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { startMicrophoneService } from './microphoneService';

// Alternating pauses and pulses. The library does not repeat it, so it spans the ringing time.
const VIBRATION_PATTERN_MS = [0, ...Array(45).fill(1000)];
// Android pauses JavaScript timers in the background, so the ringtone needs a native timeout.
const MAX_RINGTONE_SECONDS = 50;
// A headset if one is connected; otherwise the earpiece for audio and the speaker for video.
const DEFAULT_ROUTE = null;

let isVideoSession = false;
let stopMicrophoneService = null;

export const callAudio = {
  startSession(isVideo, onError) {
    isVideoSession = isVideo;
    InCallManager.start({ media: isVideo ? 'video' : 'audio' });
    // iOS keeps the microphone through the `audio` background mode.
    if (Platform.OS === 'android') stopMicrophoneService = startMicrophoneService(onError);
  },
  stopSession() {
    InCallManager.stop();
    stopMicrophoneService?.();
    stopMicrophoneService = null;
  },
  setSpeakerOn(isOn) {
    // `false` forces the earpiece, which bypasses a headset on Android.
    const usesDefaultRoute = !isOn && !isVideoSession;
    InCallManager.setForceSpeakerphoneOn(usesDefaultRoute ? DEFAULT_ROUTE : isOn);
  },
  startRingtone: () =>
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', MAX_RINGTONE_SECONDS),
  stopRingtone: () => InCallManager.stopRingtone(),
  startRingback: () => InCallManager.startRingback('_DTMF_'),
  stopRingback: () => InCallManager.stopRingback(),
};
