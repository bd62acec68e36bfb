import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius } from '../../theme';
import { MAX_LEVEL } from '../../utils/waveform';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

/** Draws one bar per level, and highlights the first `fraction` of them. */
export function Waveform({ levels, fraction = 1 }) {
  const colors = useThemeColors();

  function getBarStyle(level, index) {
    return {
      height: MIN_BAR_HEIGHT + (level / MAX_LEVEL) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
      backgroundColor: index < fraction * levels.length ? colors.accent : colors.switchTrack,
    };
  }

  return (
    <View style={styles.waveform}>
      {levels.map((level, index) => (
        <View key={index} style={[styles.bar, getBarStyle(level, index)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
  },
  bar: { width: 3, flexShrink: 1, borderRadius: radius.round },
});
