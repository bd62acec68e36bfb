import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * Other props go to `Touchable`.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {string} [props.trailingIcon]
 * @param {string} [props.color]
 * @param {boolean} [props.inline] Occupies one text line; the touch target overflows it.
 */
export function TextButton({
  label,
  icon,
  trailingIcon,
  color = 'accent',
  inline,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, inline && styles.inline, style]}
      {...touchableProps}
    >
      <Row gap="xs" justify="center">
        {icon ? <Icon name={icon} size={14} color={color} /> : null}
        <Typography variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
        {trailingIcon ? <Icon name={trailingIcon} size={14} color={color} /> : null}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  inline: { marginVertical: -13 },
  label: { flexShrink: 1 },
});
