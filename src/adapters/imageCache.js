import { Image } from 'expo-image';

export const imageCache = {
  storeImage: ({ cacheKey }, localUri) => Image.writeToCacheAsync(localUri, cacheKey),
  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
