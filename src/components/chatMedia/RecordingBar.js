import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { MAX_VOICE_DURATION_MS } from '../../services/chatMedia/voiceRecording';
import { radius, spacing, TOUCH_TARGET } from '../../theme';
import { formatMediaTime } from '../../utils/mediaTime';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { Waveform } from './Waveform';

const LIVE_BAR_COUNT = 9;
const SILENT_LEVELS = Array(LIVE_BAR_COUNT).fill(0);
const MODE_LABELS = { hold: 'Slide to cancel', handsFree: 'Recording', stopped: 'Stopped' };

/** `cancelFraction` is how far the finger has moved towards cancelling, from 0 to 1. */
export function RecordingBar({ mode, progress: { durationMs, levels }, cancelFraction }) {
  const colors = useThemeColors();
  const isStopped = mode === 'stopped';

  return (
    <Row flex gap="xs" style={[styles.bar, { backgroundColor: colors.fill }]}>
      <Icon name="ellipse" size={12} color={isStopped ? 'mutedText' : 'danger'} />
      <Typography role="timer" variant="bodyStrong" style={styles.timer}>
        {formatMediaTime(durationMs)}
      </Typography>
      {isStopped ? null : (
        <Waveform levels={[...SILENT_LEVELS, ...levels].slice(-LIVE_BAR_COUNT)} />
      )}
      <Row flex style={[styles.hint, { opacity: 1 - cancelFraction }]}>
        {mode === 'hold' ? <Icon name="chevron-back" size={14} color="mutedText" /> : null}
        <Typography variant="caption" color="mutedText" aria-live="polite" style={styles.hintText}>
          {durationMs === MAX_VOICE_DURATION_MS ? '5-minute limit' : MODE_LABELS[mode]}
        </Typography>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    userSelect: 'none',
  },
  timer: { marginRight: spacing.xs, fontVariant: ['tabular-nums'] },
  hint: { gap: 0, justifyContent: 'flex-end' },
  hintText: { flexShrink: 1 },
});
