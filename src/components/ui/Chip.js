import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** @param {{label: string, onPress: () => void, selected?: boolean, icon?: string, trailingIcon?: string}} props */
export function Chip({ label, selected, icon, trailingIcon, ...touchableProps }) {
  const colors = useThemeColors();
  const color = selected ? 'onPrimary' : 'mutedText';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={selected}
      style={styles.target}
      {...touchableProps}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, { backgroundColor: selected ? colors.primary : colors.fill }]}
      >
        {icon ? <Icon name={icon} size={15} color={color} /> : null}
        <Typography variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
        {trailingIcon ? <Icon name={trailingIcon} size={15} color={color} /> : null}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 254 },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
