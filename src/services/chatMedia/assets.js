import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';

import { ApiError } from '../../utils/errors';
import { storeImage } from '../media/images';
import { storeFile } from '../media/mediaStorage';

export const MAX_VIDEO_BYTES = 100 * 1024 * 1024;
const MAX_SELECTION_COUNT = 10;

/** Resolves with the chosen photos and videos, in the form that `storeAsset` takes. */
export async function pickAssets(videoMetadata) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    // iOS records HEVC, which many Android phones cannot decode.
    videoExportPreset: VideoExportPreset.H264_1280x720,
    selectionLimit: MAX_SELECTION_COUNT,
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
  return (assets ?? []).map((asset) => ({
    ...asset,
    durationMs: videoMetadata.getDurationMs(asset),
  }));
}

async function storeVideo({ uri, fileSize, width, height, durationMs }) {
  if (fileSize > MAX_VIDEO_BYTES) {
    const message = `fileSize=${fileSize}; expected at most ${MAX_VIDEO_BYTES}`;
    throw new ApiError({ code: 'video_too_large', message });
  }

  // iOS selects the demuxer of a local file by its extension.
  const isQuickTime = uri.toLowerCase().endsWith('.mov');
  return {
    fileName: await storeFile(uri, isQuickTime ? 'mov' : 'mp4'),
    contentType: isQuickTime ? 'video/quicktime' : 'video/mp4',
    width,
    height,
    durationMs: durationMs ? Math.round(durationMs) : null,
  };
}

/**
 * Stores a picked or captured asset, and resolves with the `kind` and `file` of its message.
 * @param {{type: 'image' | 'video', uri: string, fileSize?: number, durationMs?: number}} asset
 */
export async function storeAsset(asset) {
  if (asset.type === 'video') return { kind: 'video', file: await storeVideo(asset) };
  return { kind: 'photo', file: { ...(await storeImage(asset.uri)), contentType: 'image/jpeg' } };
}
