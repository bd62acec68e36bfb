import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing, TOUCH_TARGET } from '../../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** @param {{icon: string, label: string, onPress: () => void}} props Goes in an `ActionTileRow`. */
export function ActionTile({ icon, label, ...touchableProps }) {
  const colors = useThemeColors();
  return (
    <Touchable accessibilityLabel={label} style={styles.tile} {...touchableProps}>
      <Column
        align="center"
        justify="center"
        style={[styles.icon, { backgroundColor: colors.primaryTint }]}
      >
        <Icon name={icon} size={22} color="accent" />
      </Column>
      <Typography fit variant="label">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: spacing.xs },
  icon: {
    alignSelf: 'stretch',
    height: TOUCH_TARGET,
    borderRadius: radius.card,
  },
});
