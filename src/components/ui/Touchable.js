import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme';

/** A `Pressable` with pressed feedback, the minimum touch target and the button role by default. */
export function Touchable({
  accessibilityRole = 'button',
  'aria-selected': selected,
  disabled,
  style,
  ...pressableProps
}) {
  // ARIA allows aria-pressed on a button, but not aria-selected.
  const selectionProps =
    accessibilityRole === 'button' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      accessibilityState={{ selected }}
      {...selectionProps}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
