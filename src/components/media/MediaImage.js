import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useImageSource } from '../../hooks/useImageSource';
import { useIsOnline } from '../../hooks/useIsOnline';

/**
 * Fills its parent with a stored or uploaded image. Other props go to expo-image.
 * @param {object} props
 * @param {{id: string, fileName?: string, url?: string, thumbnailUrl?: string}} props.media
 * @param {'full' | 'thumbnail'} [props.variant]
 */
export function MediaImage({ media, variant = 'thumbnail', onError, ...imageProps }) {
  const source = useImageSource(media, variant);
  const isOnline = useIsOnline();
  const [hasFailedOffline, setHasFailedOffline] = useState(false);

  function handleError(event) {
    if (!isOnline) setHasFailedOffline(true);
    onError?.(event);
  }

  return (
    <Image
      // expo-image never repeats a failed request, so a reconnect mounts it again.
      key={hasFailedOffline && isOnline ? 'reconnected' : 'initial'}
      source={source}
      recyclingKey={media.id}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      onError={handleError}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
