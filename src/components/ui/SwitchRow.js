import { StyleSheet, Switch, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { ListRow } from './ListRow';

/** @param {{title: string, subtitle?: string, value: boolean, onChange: (value: boolean) => void}} props */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const colors = useThemeColors();
  return (
    <ListRow
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.switchTrack, true: colors.primary }}
            thumbColor={colors.switchThumb}
            activeThumbColor={colors.switchThumb}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  // The whole row is the control, because a switch alone is smaller than the touch target.
  indicator: { pointerEvents: 'none' },
});
