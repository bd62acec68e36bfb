import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, shadows, spacing } from '../../theme';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {keyof typeof spacing} [props.padding]
 * @param {keyof typeof spacing} [props.gap]
 * @param {() => void} [props.onPress] Makes the whole card one button.
 */
export function Card({ padding = 'lg', gap = 'sm', style, ...containerProps }) {
  const colors = useThemeColors();
  const Container = containerProps.onPress ? Touchable : View;
  const appearance = {
    padding: spacing[padding],
    gap: spacing[gap],
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return <Container style={[styles.card, appearance, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, ...shadows.card },
});
