import { createSerialRunner } from '../../utils/serialRunner';
import { getMediaUri } from '../media/mediaStorage';

const THUMBNAIL_WIDTH_PIXELS = 416;
const MAX_CACHED_COUNT = 20;

const thumbnailsById = new Map();

// Android has only a few hardware decoders.
const runSerially = createSerialRunner();

async function extractThumbnail(media, videoMetadata) {
  if (thumbnailsById.has(media.id)) return thumbnailsById.get(media.id);

  const uri = await getMediaUri(media);
  const thumbnail = await videoMetadata.createThumbnail(uri, THUMBNAIL_WIDTH_PIXELS);
  thumbnailsById.set(media.id, thumbnail);

  const [oldestId] = thumbnailsById.keys();
  if (thumbnailsById.size > MAX_CACHED_COUNT) thumbnailsById.delete(oldestId);
  return thumbnail;
}

/** Resolves with null on failure: the tile works without a frame, and the viewer shows the error. */
export function loadVideoThumbnail(media, videoMetadata) {
  return runSerially(() => extractThumbnail(media, videoMetadata)).catch(() => null);
}
