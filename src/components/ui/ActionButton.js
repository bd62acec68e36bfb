import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePendingAction } from '../../hooks/usePendingAction';
import { useThemeColors } from '../../hooks/useThemeColors';
import { CONTROL_HEIGHT, radius, spacing, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANT_TOKENS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'fill', text: 'text' },
  danger: { fill: 'dangerFill', text: 'onDanger' },
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => unknown} props.onPress A returned promise shows the spinner and blocks presses.
 * @param {keyof typeof VARIANT_TOKENS} [props.variant]
 * @param {string} [props.icon]
 * @param {string} [props.trailingIcon]
 * @param {boolean} [props.compact]
 * @param {boolean} [props.flex] Takes the free width of a row.
 * @param {boolean} [props.loading]
 * @param {boolean} [props.disabled]
 */
export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  compact,
  flex,
  loading,
  disabled,
  style,
  ...touchableProps
}) {
  const colors = useThemeColors();
  const { isPending, runAction } = usePendingAction(onPress);
  const isBusy = loading || isPending;
  const tokens = VARIANT_TOKENS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        { backgroundColor: colors[tokens.fill] },
        compact && styles.compact,
        flex && styles.flex,
        isBusy && styles.busy,
        style,
      ]}
      {...touchableProps}
    >
      <Row justify="center" style={isBusy && styles.hidden}>
        {icon ? <Icon name={icon} color={tokens.text} /> : null}
        <Typography variant="bodyStrong" color={tokens.text} align="center" style={styles.label}>
          {label}
        </Typography>
        {trailingIcon ? <Icon name={trailingIcon} color={tokens.text} /> : null}
      </Row>
      {isBusy ? (
        <ActivityIndicator color={colors[tokens.text]} style={StyleSheet.absoluteFill} />
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.lg },
  flex: { flex: 1 },
  busy: { opacity: 1 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
