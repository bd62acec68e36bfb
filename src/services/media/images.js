import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ApiError } from '../../utils/errors';
import { createSerialRunner } from '../../utils/serialRunner';
import { storeFile } from './mediaStorage';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;
const MAX_SELECTION_COUNT = 20;

// A decoded 48-megapixel image takes about 200 MB, so consecutive shots must not decode in parallel.
const runSerially = createSerialRunner();

/** Resolves with the URIs of the chosen images. The system picker needs no permission. */
export async function pickImages() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_SELECTION_COUNT,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}

async function resizeToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded image is upright, unlike the dimensions in the file's header.
    const original = await context.renderAsync();
    const { width, height } = original;
    const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
    context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });

    const resized = await context.renderAsync();
    const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    original.release();
    resized.release();
    return jpeg;
  } catch (error) {
    throw new ApiError({ code: 'unreadable_image', message: error.message });
  } finally {
    context.release();
  }
}

/** Stores a JPEG copy of the image at `uri`, at most MAX_EDGE_PIXELS on its longer edge. */
export async function storeImage(uri) {
  const { uri: jpegUri, width, height } = await runSerially(() => resizeToJpeg(uri));
  return { fileName: await storeFile(jpegUri, 'jpg'), width, height };
}
