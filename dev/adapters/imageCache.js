import { Image } from 'expo-image';

import { imageCache as nativeImageCache } from '../../src/adapters/imageCache';

// A page cannot write to the browser's HTTP cache, so it downloads the image instead.
export const imageCache = {
  ...nativeImageCache,
  storeImage: ({ uri }) => Image.prefetch(uri),
};
