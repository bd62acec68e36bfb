import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Typography } from './Typography';

const MAX_COUNT = 99;

export function formatBadgeCount(count) {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : count;
}

/** A count over the top right corner of its parent. Renders nothing for zero. */
export function CountIndicator({ count }) {
  const colors = useThemeColors();
  if (!count) return null;
  return (
    <View style={[styles.indicator, { backgroundColor: colors.dangerFill }]}>
      <Typography variant="micro" color="onDanger" align="center">
        {formatBadgeCount(count)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.round,
  },
});
