import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { MediaImage } from '../media/MediaImage';
import { Icon } from '../ui/Icon';
import { PhotoKindTag } from './PhotoKindTag';

const BACKDROP_BLUR_RADIUS = 24;

/** Shows `photo` at its full height. A blurred copy fills the sides of a narrower photo. */
export function CompareLayer({ photo, frameAspectRatio }) {
  const colors = useThemeColors();
  const contentFit = photo.width / photo.height >= frameAspectRatio ? 'cover' : 'contain';

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { backgroundColor: colors.border }]}>
      <Icon name="image-outline" size={96} color="mutedText" />
      <MediaImage media={photo} blurRadius={BACKDROP_BLUR_RADIUS} />
      {/* Offline, the thumbnail may be the only cached variant. */}
      <MediaImage media={photo} contentFit={contentFit} />
      <MediaImage media={photo} contentFit={contentFit} variant="full" />
      <PhotoKindTag kind={photo.kind} side={photo.kind === 'before' ? 'left' : 'right'} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center' },
});
