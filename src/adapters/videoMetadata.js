import { createVideoPlayer } from 'expo-video';

export const videoMetadata = {
  /** @param {import('expo-image-picker').ImagePickerAsset} asset */
  getDurationMs: (asset) => asset.duration,

  /** Resolves with the first frame as an expo-image source. */
  async createThumbnail(uri, maxWidth) {
    const player = createVideoPlayer(null);
    try {
      await player.replaceAsync(uri);
      const [thumbnail] = await player.generateThumbnailsAsync([0], { maxWidth });
      return thumbnail;
    } finally {
      player.release();
    }
  },
};
