import { useState } from 'react';

export const RecordingPresets = { HIGH_QUALITY: {} };
export const setAudioModeAsync = jest.fn(async () => {});
export const getRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));

/** The state of the device's microphone. Set `isRecording` to false to simulate an interruption. */
export const fakeMicrophone = { isRecording: false, startTime: 0, metering: -25 };

export function useAudioRecorder() {
  const [recorder] = useState(() => ({
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: async () => {},
    record: () => Object.assign(fakeMicrophone, { isRecording: true, startTime: Date.now() }),
    stop: async () => Object.assign(fakeMicrophone, { isRecording: false }),
    getStatus: () => ({ ...fakeMicrophone, durationMillis: Date.now() - fakeMicrophone.startTime }),
  }));
  return recorder;
}

/** `emitStatus` of the returned player calls its status listener. */
export const createAudioPlayer = jest.fn(() => {
  const listeners = new Set();
  return {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (status) => listeners.forEach((listener) => listener(status)),
  };
});
