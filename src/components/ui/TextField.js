import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { CONTROL_HEIGHT, radius, spacing } from '../../theme';
import { BareTextInput } from './BareTextInput';
import { Column } from './Column';
import { FieldMessage } from './FieldMessage';
import { Row } from './Row';
import { Typography } from './Typography';

/**
 * Other props, including `ref`, go to `TextInput`.
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.hideLabel] Keeps `label` for screen readers only.
 * @param {string} [props.error]
 * @param {string} [props.hint]
 * @param {import('react').ReactNode} [props.prefix]
 * @param {import('react').ReactNode} [props.suffix]
 * @param {boolean} [props.multiline]
 * @param {boolean} [props.flex] Takes the free width of a row.
 */
export function TextField({
  label,
  hideLabel,
  error,
  hint,
  prefix,
  suffix,
  multiline,
  flex,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error ? colors.danger : validBorderColor;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="xs" flex={flex}>
      {label && !hideLabel ? (
        <Typography variant="captionStrong" color="mutedText">
          {label}
        </Typography>
      ) : null}
      <Row style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        <Affix content={prefix} />
        <BareTextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline, style]}
          {...inputProps}
        />
        <Affix content={suffix} />
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

function Affix({ content }) {
  if (typeof content !== 'string') return content;
  return (
    <Typography variant="bodyStrong" color="mutedText">
      {content}
    </Typography>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: {
    minHeight: 92,
    maxHeight: 180,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
