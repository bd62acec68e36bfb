import { onlineManager } from '@tanstack/react-query';
import { createAudioPlayer } from 'expo-audio';

import { showToast } from '../../stores/toastStore';
import { useVoicePlaybackStore } from '../../stores/voicePlaybackStore';
import { getMediaUri } from '../media/mediaStorage';
import { checkAudioAvailable, setAudioMode } from './audioMode';

const STATUS_INTERVAL_MS = 100;

const { getState, setState, getInitialState } = useVoicePlaybackStore;

// Null until playback is requested. Its `player` and `subscription` are set asynchronously.
let playback = null;

export function stopVoicePlayback() {
  // No pause(): on iOS it deactivates the audio session, which a starting call may already use.
  playback?.subscription?.remove();
  playback?.player?.remove();
  playback?.player?.release();
  playback = null;
  setState(getInitialState());
}

function handleFailure() {
  stopVoicePlayback();
  showToast('This voice message didn’t play', {
    tone: 'danger',
    detail: onlineManager.isOnline() ? 'Please try again.' : 'It needs a connection.',
  });
}

function handleStatus({ error, didJustFinish, isLoaded, isBuffering, playing, currentTime }) {
  const { status, positionMs } = getState();

  if (error) {
    handleFailure();
  } else if (didJustFinish) {
    stopVoicePlayback();
  } else if (isLoaded && !playback.isLoaded) {
    playback.isLoaded = true;
    if (positionMs > 0) playback.player.seekTo(positionMs / 1000);
    playback.player.play();
  } else if (playing) {
    setState({ status: 'playing', positionMs: currentTime * 1000 });
  } else if (status === 'playing' && !isBuffering) {
    // The system pauses the player when, for example, headphones disconnect.
    setState({ status: 'paused' });
  }
}

async function loadPlayer(media) {
  const request = { isLoaded: false };
  playback = request;
  setState({ status: 'loading' });
  try {
    const uri = await getMediaUri(media);
    await setAudioMode({ allowsRecording: false });
    if (playback !== request) return;

    request.player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    request.subscription = request.player.addListener('playbackStatusUpdate', handleStatus);
  } catch {
    if (playback === request) handleFailure();
  }
}

function selectMedia(media) {
  if (getState().mediaId === media.id) return;
  stopVoicePlayback();
  setState({ mediaId: media.id });
}

export function toggleVoicePlayback(media) {
  if (!checkAudioAvailable()) return;
  selectMedia(media);

  if (!playback) {
    loadPlayer(media);
  } else if (!playback.isLoaded) {
    stopVoicePlayback();
  } else if (getState().status === 'paused') {
    playback.player.play();
    setState({ status: 'playing' });
  } else {
    playback.player.pause();
    setState({ status: 'paused' });
  }
}

export function seekVoicePlayback(media, positionMs) {
  selectMedia(media);
  setState({ positionMs });
  if (playback?.isLoaded) playback.player.seekTo(positionMs / 1000);
}
