import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';

/**
 * `color` and `fill` are colour tokens. A `tone` replaces both.
 * @param {{icon: string, size?: number, color?: string, fill?: string, tone?: string}} props
 */
export function IconCircle({ icon, size = TOUCH_TARGET, color, fill = 'fill', tone }) {
  const colors = useThemeColors();
  const palette = tone ? colors.tones[tone] : { text: color, fill: colors[fill] };
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: palette.fill }]}>
      <Icon name={icon} size={size / 2} color={palette.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
