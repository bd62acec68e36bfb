import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { MediaImage } from './MediaImage';
import { ZoomableView } from './ZoomableView';

/** A `MediaViewer` page. The cached thumbnail shows until the full image covers it. */
export function ImagePage({ media, label, ...zoomProps }) {
  const colors = useThemeColors();
  const isOnline = useIsOnline();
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
        <Row gap="md" style={[styles.notice, { backgroundColor: colors.mediaScrim }]}>
          <Typography flex variant="caption" color="onNavy">
            {isOnline ? 'This photo didn’t load' : 'The full photo needs a connection'}
          </Typography>
          <ActionButton compact label="Retry" onPress={retryLoading} />
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute' },
  // Below the viewer's header, so that the thumbnail stays visible.
  notice: {
    position: 'absolute',
    top: 64,
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
});
