import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius } from '../../theme';
import { BareTextInput } from '../ui/BareTextInput';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

export const CODE_LENGTH = 6;

function extractCode(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const isCodePasted = appendedDigits.length >= CODE_LENGTH;
  const isRetypingCode = previousCode.length === CODE_LENGTH && appendedDigits !== '';
  const code = isCodePasted || isRetypingCode ? appendedDigits : digits;
  return code.slice(0, CODE_LENGTH);
}

/**
 * One input drawn as a box per digit, so that autofill, paste and screen readers see one field.
 * @param {{value: string, onChange: (code: string) => void, hasError?: boolean}} props
 */
export function CodeInput({ value, onChange, hasError }) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index) {
    if (hasError) return colors.danger;
    return isFocused && index === value.length ? colors.primary : colors.border;
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Typography variant="title">{value[index]}</Typography>
          </View>
        ))}
      </Row>
      <BareTextInput
        autoFocus
        caretHidden
        accessibilityLabel="Six-digit code"
        autoComplete="one-time-code"
        keyboardType="number-pad"
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
  // iOS sends no touches to a view whose opacity is below 0.01, which would disable pasting.
  input: { opacity: 0.02 },
});
