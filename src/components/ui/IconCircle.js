import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';

/** @param {{icon: string, size?: number, color?: string, fill?: string}} props Colours are tokens. */
export function IconCircle({ icon, size = TOUCH_TARGET, color, fill = 'fill' }) {
  const colors = useThemeColors();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
