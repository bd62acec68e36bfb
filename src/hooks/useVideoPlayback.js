import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { checkAudioAvailable } from '../services/chatMedia/audioMode';
import { selectIsInCall, useCallStore } from '../stores/callStore';
import { useMediaInterruption } from './useMediaInterruption';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;

function configurePlayer(player) {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

/** Starts playing `uri` once it has loaded, unless a call is in progress. */
export function useVideoPlayback(uri) {
  const player = useVideoPlayer(uri, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const [time, setTime] = useState({ positionMs: 0, durationMs: 0 });
  // The status returns to "loading" on each rebuffering, which must not resume a paused video.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true);

  function updateTime(positionMs) {
    setTime({
      positionMs,
      durationMs: Number.isFinite(player.duration) ? player.duration * 1000 : 0,
    });
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) => updateTime(currentTime * 1000));
  useMediaInterruption(() => player.pause());

  useEffect(() => {
    if (hasLoaded && !selectIsInCall(useCallStore.getState())) player.play();
  }, [hasLoaded, player]);

  function togglePlayback() {
    if (!checkAudioAvailable()) return;
    if (isPlaying) {
      player.pause();
      return;
    }
    if (player.duration - player.currentTime < TIME_UPDATE_INTERVAL_SECONDS) player.replay();
    player.play();
  }

  function seekTo(positionMs) {
    player.seekBy(positionMs / 1000 - player.currentTime);
    updateTime(positionMs);
  }

  return { player, status, isPlaying, ...time, togglePlayback, seekTo };
}
