import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing, wheelColors } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { WheelIllustration } from '../ui/WheelIllustration';
import { isUnsafe } from './damageRecords';
import { describeKinds } from './damageText';

const APPEARANCES = {
  unmarked: { icon: 'add', color: 'switchTrack', iconColor: 'switchThumb' },
  damaged: { icon: 'alert', color: 'primary', iconColor: 'onPrimary' },
  unsafe: { icon: 'close', color: 'dangerFill', iconColor: 'onDanger' },
};

export function getWheelAppearance(record) {
  if (!record) return APPEARANCES.unmarked;
  return isUnsafe(record) ? APPEARANCES.unsafe : APPEARANCES.damaged;
}

/** One wheel of the diagram. With `onPress` it is a button. */
export function WheelMarker({ name, record, onPress }) {
  const colors = useThemeColors();
  const { icon, color, iconColor } = getWheelAppearance(record);
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessibilityLabel={`${name}: ${record ? describeKinds(record.kinds) : 'no damage marked'}`}
      onPress={onPress}
      style={styles.marker}
    >
      <View style={[styles.ring, { borderColor: record ? colors[color] : colors.border }]}>
        <WheelIllustration size={48} rimColor={wheelColors.silver} />
        {record || onPress ? (
          <View
            style={[
              styles.indicator,
              { backgroundColor: colors[color], borderColor: colors.surface },
            ]}
          >
            <Icon name={icon} size={14} color={iconColor} />
          </View>
        ) : null}
      </View>
      <Typography variant="label" align="center" color={record ? 'text' : 'mutedText'}>
        {name}
      </Typography>
    </Container>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  ring: { padding: spacing.xxs, borderWidth: 3, borderRadius: radius.round },
  indicator: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
