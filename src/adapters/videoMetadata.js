import { createVideoPlayer } from 'expo-video';

function waitUntilReady(player) {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('statusChange', ({ status, error }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      subscription.remove();
      if (status === 'error') reject(new Error(error?.message));
      else resolve();
    });
  });
}

export const videoMetadata = {
  /** @param {import('expo-image-picker').ImagePickerAsset} asset */
  getDurationMs: (asset) => asset.duration,

  /** Resolves with the first frame as an expo-image source. */
  async createThumbnail(uri, maxWidth) {
    const player = createVideoPlayer(null);
    try {
      // On iOS replaceAsync resolves before the player has the item that thumbnails are read from.
      await Promise.all([waitUntilReady(player), player.replaceAsync(uri)]);
      const [thumbnail] = await player.generateThumbnailsAsync([0], { maxWidth });
      return thumbnail;
    } finally {
      player.release();
    }
  },
};
