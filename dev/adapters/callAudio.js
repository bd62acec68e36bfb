// A browser has no audio session, earpiece or system ringtone.
export const callAudio = {
  startSession() {},
  stopSession() {},
  setSpeakerOn() {},
  startRingtone() {},
  stopRingtone() {},
  startRingback() {},
  stopRingback() {},
};
