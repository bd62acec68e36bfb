import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { formatTime, getIsoDate } from '../../utils/dates';
import { getMinuteOfDay, includesMinute } from '../../utils/schedule';
import { GUTTER_WIDTH, MINUTE_HEIGHT } from './gridMetrics';

const DOT_SIZE = 8;

export function CurrentTimeLine({ now, date, visibleRange }) {
  const { dangerFill: backgroundColor } = useThemeColors();
  const minute = getMinuteOfDay(now);
  if (getIsoDate(now) !== date || !includesMinute(visibleRange, minute)) return null;

  const top = (minute - visibleRange.start) * MINUTE_HEIGHT;
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`Now, ${formatTime(now)}`}
      style={[styles.line, { top, backgroundColor }]}
    >
      <View style={[styles.dot, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: GUTTER_WIDTH - DOT_SIZE / 2,
    right: 0,
    height: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
