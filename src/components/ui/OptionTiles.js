import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** @param {{options: {value: unknown, label: string, icon: string}[], value: unknown, onChange: (value: unknown) => void, label?: string}} props */
export function OptionTiles({ options, value, onChange, label }) {
  return (
    <Row align="stretch" accessibilityRole="radiogroup" accessibilityLabel={label}>
      {options.map((option) => (
        <OptionTile
          key={option.label}
          option={option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

function OptionTile({ option, selected, onPress }) {
  const colors = useThemeColors();
  const color = selected ? 'onPrimary' : 'text';
  const appearance = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={option.label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, appearance]}
    >
      <Icon name={option.icon} size={24} color={color} />
      <Typography variant="captionStrong" color={color} align="center">
        {option.label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 74,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
