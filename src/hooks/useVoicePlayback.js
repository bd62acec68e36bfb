import { useEffect } from 'react';

import { stopVoicePlayback } from '../services/chatMedia/voicePlayback';
import { useVoicePlaybackStore } from '../stores/voicePlaybackStore';
import { useMediaInterruption } from './useMediaInterruption';

/** Returns `status` and `positionMs`. Only the selected message's row renders during playback. */
export function useVoicePlayback(mediaId) {
  return useVoicePlaybackStore((state) => selectPlayback(state, mediaId));
}

function selectPlayback(state, mediaId) {
  return state.mediaId === mediaId ? state : useVoicePlaybackStore.getInitialState();
}

/** Stops voice playback when the calling screen is interrupted or closed. */
export function useVoicePlaybackScope() {
  useMediaInterruption(stopVoicePlayback);
  useEffect(() => stopVoicePlayback, []);
}
