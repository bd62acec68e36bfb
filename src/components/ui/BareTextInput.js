import { useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { SheetContext } from '../../context/SheetContext';
import { useThemeColors } from '../../hooks/useThemeColors';
import { typography } from '../../theme';

/**
 * A themed `TextInput` without a frame, usable on a screen and in a `Sheet`.
 * @param {import('react-native').TextInputProps & {variant?: keyof typeof typography}} props
 */
export function BareTextInput({ variant = 'body', style, ...inputProps }) {
  const colors = useThemeColors();
  const Input = useContext(SheetContext) ? SheetInput : TextInput;
  // lineHeight is omitted: it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <Input
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  );
}

// A sheet moves above the keyboard only when its own input type has focus.
function SheetInput(inputProps) {
  const { SheetTextInput } = useAdapters();
  return <SheetTextInput {...inputProps} />;
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
