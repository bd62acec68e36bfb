import { ActivityIndicator, StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import { seekVoicePlayback, toggleVoicePlayback } from '../../services/chatMedia/voicePlayback';
import { radius } from '../../theme';
import { formatMediaTime } from '../../utils/mediaTime';
import { resampleLevels } from '../../utils/waveform';
import { SeekBar } from '../media/SeekBar';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { Waveform } from './Waveform';

const BAR_COUNT = 22;

export function VoiceMessage({ media }) {
  const colors = useThemeColors();
  const { status, positionMs } = useVoicePlayback(media.id);
  const isPaused = status === 'paused';
  const levels = resampleLevels(media.waveform ?? [], BAR_COUNT);

  return (
    <Row style={styles.message}>
      <Touchable
        accessibilityLabel={isPaused ? 'Play voice message' : 'Pause voice message'}
        onPress={() => toggleVoicePlayback(media)}
        style={[styles.button, { backgroundColor: colors.primary }]}
      >
        {status === 'loading' ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name={isPaused ? 'play' : 'pause'} color="onPrimary" />
        )}
      </Touchable>
      <SeekBar
        label="Voice message position"
        positionMs={positionMs}
        durationMs={media.durationMs}
        onSeek={(nextPositionMs) => seekVoicePlayback(media, nextPositionMs)}
        renderTrack={(fraction) => <Waveform levels={levels} fraction={fraction} />}
      />
      <Typography variant="caption" color="mutedText" style={styles.time}>
        {formatMediaTime(positionMs || media.durationMs)}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { width: 208, maxWidth: '100%' },
  button: { alignItems: 'center', borderRadius: radius.round },
  time: { fontVariant: ['tabular-nums'] },
});
