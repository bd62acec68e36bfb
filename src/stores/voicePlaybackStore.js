import { create } from 'zustand';

/** The one selected voice message. `status` is "loading", "playing" or "paused". */
export const useVoicePlaybackStore = create(() => ({
  mediaId: null,
  status: 'paused',
  positionMs: 0,
}));
