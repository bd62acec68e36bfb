import { VideoView } from 'expo-video';
import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { useVideoPlayback } from '../../hooks/useVideoPlayback';
import { PAGE_MARGIN, radius, spacing } from '../../theme';
import { formatMediaTime } from '../../utils/mediaTime';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { LoadFailureNotice } from './LoadFailureNotice';
import { MediaButton } from './MediaButton';
import { SeekBar } from './SeekBar';

/** Fills its parent with a video. `controlsOffset` lifts the controls above a footer. */
export function VideoPlayback({ uri, areControlsVisible, controlsOffset = 0, onTap }) {
  const colors = useThemeColors();
  // A refetch signs the URL again, which must not restart playback.
  const [initialUri] = useState(uri);
  const { player, status, isPlaying, positionMs, durationMs, togglePlayback, seekTo } =
    useVideoPlayback(initialUri);

  function renderTrack(fraction) {
    return (
      <View style={[styles.track, { backgroundColor: colors.switchTrack }]}>
        <View
          style={[styles.track, { width: `${fraction * 100}%`, backgroundColor: colors.primary }]}
        />
      </View>
    );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <VideoView player={player} nativeControls={false} style={styles.video} />
      <Pressable
        accessible={false}
        onPress={onTap}
        style={[StyleSheet.absoluteFill, styles.center]}
      >
        {status === 'loading' ? <ActivityIndicator color={colors.onNavy} /> : null}
      </Pressable>
      {status === 'error' ? (
        <LoadFailureNotice
          message="This video didn’t load"
          offlineMessage="This video needs a connection"
          onRetry={() => player.replaceAsync(uri)}
        />
      ) : null}
      {areControlsVisible && status !== 'error' ? (
        <Row
          gap="md"
          style={[styles.controls, { bottom: controlsOffset, backgroundColor: colors.mediaScrim }]}
        >
          <MediaButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause video' : 'Play video'}
            color="onPrimary"
            fill="primary"
            onPress={togglePlayback}
          />
          <SeekBar
            label="Video position"
            positionMs={positionMs}
            durationMs={durationMs}
            onSeek={seekTo}
            renderTrack={renderTrack}
          />
          <Typography variant="caption" color="onNavy" style={styles.time}>
            {`${formatMediaTime(positionMs)} / ${formatMediaTime(durationMs)}`}
          </Typography>
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  center: { justifyContent: 'center' },
  controls: {
    position: 'absolute',
    width: '100%',
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: spacing.md,
  },
  track: { height: 6, borderRadius: radius.round },
  time: { fontVariant: ['tabular-nums'] },
});
