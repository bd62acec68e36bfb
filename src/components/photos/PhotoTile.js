import { StyleSheet } from 'react-native';

import { PHOTO_KIND_LABELS } from '../../constants/photoKinds';
import { useThemeColors } from '../../hooks/useThemeColors';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { radius, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { UploadOverlay } from '../media/UploadOverlay';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PhotoKindTag } from './PhotoKindTag';

export function PhotoTile({ photo, number, onPress }) {
  const colors = useThemeColors();
  const status = useUploadStatus(photo);
  const kindLabel = PHOTO_KIND_LABELS[photo.kind];
  const name = `${kindLabel} photo ${number}`;

  return (
    <Touchable
      accessibilityLabel={status ? `${name}, ${status.label}` : name}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.border }]}
    >
      <Icon name="image-outline" size={28} color="mutedText" />
      <MediaImage media={photo} />
      {status ? <UploadOverlay status={status} style={styles.overlay} /> : null}
      <PhotoKindTag kind={photo.kind} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 96,
    height: 96,
    alignItems: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  overlay: { paddingBottom: spacing.xxl },
});
