export const videoMetadata = {
  // The browser build of expo-image-picker reports seconds.
  getDurationMs: (asset) => (Number.isFinite(asset.duration) ? asset.duration * 1000 : null),

  async createThumbnail(uri, maxWidth) {
    const video = document.createElement('video');
    await new Promise((resolve, reject) => {
      Object.assign(video, { onseeked: resolve, onerror: reject, crossOrigin: 'anonymous' });
      video.src = uri;
      // A frame is drawable only after a seek.
      video.currentTime = 0.01;
    });

    const canvas = document.createElement('canvas');
    canvas.width = maxWidth;
    canvas.height = (maxWidth * video.videoHeight) / video.videoWidth;
    canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
    return { uri: canvas.toDataURL('image/jpeg') };
  },
};
