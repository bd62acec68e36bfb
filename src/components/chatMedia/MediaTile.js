import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { useVideoThumbnail } from '../../hooks/useVideoThumbnail';
import { radius, spacing } from '../../theme';
import { formatMediaTime } from '../../utils/mediaTime';
import { MediaImage } from '../media/MediaImage';
import { UploadOverlay } from '../media/UploadOverlay';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const TILE_WIDTH = 208;
const MIN_TILE_HEIGHT = 120;
const MAX_TILE_HEIGHT = 264;

function calculateTileHeight({ width, height }) {
  if (!width || !height) return TILE_WIDTH;
  return Math.min(MAX_TILE_HEIGHT, Math.max(MIN_TILE_HEIGHT, (TILE_WIDTH * height) / width));
}

export function MediaTile({ media, isVideo, hasFailed, onPress }) {
  const colors = useThemeColors();
  const uploadStatus = useUploadStatus({ fileName: media.fileName, rejection: hasFailed });
  const duration = media.durationMs ? formatMediaTime(media.durationMs) : null;
  const labelParts = [isVideo ? 'Open video' : 'Open photo', duration, uploadStatus?.label];
  const backgroundColor = isVideo ? colors.mediaControl : colors.fill;

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, { height: calculateTileHeight(media), backgroundColor }]}
    >
      {isVideo ? (
        <VideoPreview media={media} duration={duration} hasPlayIcon={!uploadStatus} />
      ) : (
        <>
          <Icon name="image-outline" size={32} color="mutedText" />
          <MediaImage media={media} />
        </>
      )}
      {uploadStatus ? <UploadOverlay status={uploadStatus} /> : null}
    </Touchable>
  );
}

function VideoPreview({ media, duration, hasPlayIcon }) {
  const colors = useThemeColors();
  const thumbnail = useVideoThumbnail(media);

  return (
    <>
      {thumbnail ? (
        <Image source={thumbnail} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
      {hasPlayIcon ? <IconCircle icon="play" size={52} color="onNavy" fill="mediaScrim" /> : null}
      <View style={[styles.duration, { backgroundColor: colors.mediaScrim }]}>
        <Typography variant="micro" color="onNavy">
          {duration ?? 'Video'}
        </Typography>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_WIDTH,
    maxWidth: '100%',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  duration: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
