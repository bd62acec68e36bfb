import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { MAX_VIDEO_BYTES } from '../services/chatMedia/assets';
import { playLightHaptic } from '../services/haptics';

// The recorder appends the container's index after it reaches the limit.
const MAX_RECORDING_BYTES = MAX_VIDEO_BYTES * 0.95;
const TIMER_INTERVAL_MS = 250;

/** `asset` is the last capture, in the form that `storeAsset` takes. */
export function useChatCapture({ cameraRef, onError }) {
  const { videoRecorder } = useAdapters();
  const isRecordingRef = useRef(false);
  const [asset, setAsset] = useState(null);
  const [startTime, setStartTime] = useState(null);
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (startTime === null) return undefined;
    const timer = setInterval(() => setElapsedMs(Date.now() - startTime), TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startTime]);

  async function takePhoto() {
    playLightHaptic();
    const { uri } = await cameraRef.current.takePictureAsync();
    setAsset({ type: 'image', uri });
  }

  function startVideo() {
    const now = Date.now();
    playLightHaptic();
    isRecordingRef.current = true;
    setElapsedMs(0);
    setStartTime(now);
    videoRecorder
      .recordVideo(cameraRef.current, MAX_RECORDING_BYTES)
      .then((uri) => setAsset({ type: 'video', uri, durationMs: Date.now() - now }), onError)
      .finally(() => {
        isRecordingRef.current = false;
        setStartTime(null);
      });
  }

  function stopVideo() {
    if (isRecordingRef.current) videoRecorder.stopRecording(cameraRef.current);
  }

  return {
    asset,
    elapsedMs,
    isRecording: startTime !== null,
    takePhoto: () => takePhoto().catch(onError),
    startVideo,
    stopVideo,
    discardAsset: () => setAsset(null),
  };
}
