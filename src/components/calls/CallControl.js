import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

/** A round, captioned button. With `isOn` it is a switch; `isHangUp` turns the handset down. */
export function CallControl({ icon, label, isOn, isHangUp, fill = 'mediaControl', onPress }) {
  const colors = useThemeColors();
  const inactiveFill = isHangUp ? 'dangerFill' : fill;
  const backgroundColor = colors[isOn ? 'onNavy' : inactiveFill];
  return (
    <Touchable
      accessibilityRole={isOn === undefined ? 'button' : 'switch'}
      accessibilityLabel={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor }, isHangUp && styles.rotated]}>
        <Icon name={icon} size={26} color={isOn ? 'navy' : 'onNavy'} />
      </View>
      <Typography variant="label" color="onNavyMuted" align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  rotated: { transform: [{ rotate: '135deg' }] },
});
