import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { formatDate, formatWeekday } from '../../utils/dates';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

/** `date` is "YYYY-MM-DD". */
export function DayTile({ date, selected = false, disabled = false, isToday, onPress, style }) {
  const colors = useThemeColors();
  const tileColors = {
    backgroundColor: selected ? colors.primary : colors.surface,
    borderColor: selected || isToday ? colors.primary : colors.border,
  };
  return (
    <Touchable
      accessibilityLabel={`${formatWeekday(date, 'long')}, ${formatDate(date)}`}
      aria-selected={selected}
      disabled={disabled}
      hitSlop={spacing.xxs}
      onPress={onPress}
      style={[styles.tile, tileColors, style]}
    >
      <Typography fit variant="micro" color={selected ? 'onPrimary' : 'mutedText'} align="center">
        {formatWeekday(date)}
      </Typography>
      <Typography fit variant="heading" color={selected ? 'onPrimary' : 'text'} align="center">
        {Number(date.slice(8, 10))}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 46,
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
