import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { LoadFailureNotice } from './LoadFailureNotice';
import { MediaImage } from './MediaImage';
import { ZoomableView } from './ZoomableView';

/** A `MediaViewer` page. The cached thumbnail shows until the full image covers it. */
export function ImagePage({ media, label, ...zoomProps }) {
  const colors = useThemeColors();
  const [status, setStatus] = useState(media.fileName ? 'loaded' : 'loading');
  const [retryCount, setRetryCount] = useState(0);

  function retryLoading() {
    setStatus('loading');
    setRetryCount(retryCount + 1);
  }

  return (
    <View style={styles.page}>
      <ZoomableView {...zoomProps}>
        <MediaImage media={media} contentFit="contain" />
        <MediaImage
          key={retryCount}
          accessible
          accessibilityLabel={label}
          media={media}
          variant="full"
          contentFit="contain"
          allowDownscaling={false}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      </ZoomableView>
      {status === 'loading' ? (
        <ActivityIndicator color={colors.onNavy} style={styles.spinner} />
      ) : null}
      {status === 'failed' ? (
        <LoadFailureNotice
          message="This photo didn’t load"
          offlineMessage="The full photo needs a connection"
          onRetry={retryLoading}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute' },
});
