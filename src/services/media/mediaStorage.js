import { randomUUID } from 'expo-crypto';

import { ApiError } from '../../utils/errors';
import { httpClient } from '../api/httpClient';
import { reportError } from '../crashReports';

let fileStore = null;
let imageCache = null;

export function configureMediaStorage(adapters) {
  ({ fileStore, imageCache } = adapters);
}

/** Copies a file out of the purgeable cache, and returns the name to queue. */
export async function storeFile(sourceUri, extension) {
  const fileName = `${randomUUID()}.${extension}`;
  try {
    await fileStore.saveFile(sourceUri, fileName);
  } catch (error) {
    throw new ApiError({ code: 'storage_failed', message: error.message });
  }
  return fileName;
}

export function listStoredFileNames() {
  return fileStore.listFileNames();
}

/** Resolves with null if the file does not exist. */
export function getStoredFileUri(fileName) {
  return fileStore.getUri(fileName);
}

/** Resolves with the URI of the stored file if `media` has one, or else with its absolute URL. */
export async function getMediaUri({ fileName, url }) {
  return fileName ? fileStore.getUri(fileName) : httpClient.getUri({ url });
}

export async function createFormPart(fileName, mimeType) {
  // Android reports a missing file as a network error. A 4xx status makes the queue stop retrying.
  if (!(await fileStore.getUri(fileName))) {
    const message = `fileName=${fileName} is not in the file store`;
    throw new ApiError({ status: 410, code: 'file_missing', message });
  }
  return fileStore.createFormPart(fileName, mimeType);
}

export function deleteStoredFile(fileName) {
  return fileStore.deleteFile(fileName).catch(reportError);
}

/**
 * The cache key omits the URL, whose signature changes between responses.
 * @param {{id: string, url?: string, thumbnailUrl?: string}} media
 * @param {'full' | 'thumbnail'} variant
 */
export function getRemoteImageSource(media, variant) {
  const url = variant === 'full' ? media.url : media.thumbnailUrl;
  return { uri: httpClient.getUri({ url }), cacheKey: `${media.id}.${variant}` };
}

/** Lets an uploaded image appear without a download. A failure here does not fail the upload. */
export async function cacheUploadedImage(media, fileName) {
  const localUri = await fileStore.getUri(fileName);
  if (!localUri) return;

  const storeVariant = (variant) =>
    imageCache.storeImage(getRemoteImageSource(media, variant), localUri);
  await Promise.all([storeVariant('thumbnail'), storeVariant('full')]).catch(reportError);
}

export function clearImageCache() {
  return imageCache.clearImages().catch(reportError);
}
