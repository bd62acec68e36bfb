import { View } from 'react-native';

import { useImageSource } from '../../hooks/useImageSource';
import { VideoPlayback } from './VideoPlayback';

/** A `MediaViewer` page. Only the active page holds a player. */
export function VideoPage({ media, size, isActive, areControlsVisible, footerHeight, onTap }) {
  const source = useImageSource(media, 'full');

  return (
    <View style={size}>
      {isActive && source ? (
        <VideoPlayback
          key={media.fileName ?? media.id}
          uri={source.uri}
          areControlsVisible={areControlsVisible}
          controlsOffset={footerHeight}
          onTap={onTap}
        />
      ) : null}
    </View>
  );
}
