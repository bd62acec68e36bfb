import { Text } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { typography } from '../../theme';

const MAX_FONT_SCALE = 2;

/**
 * Other props go to `Text`.
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A theme token such as 'mutedText', or a value from the theme.
 * @param {'left' | 'center' | 'right'} [props.align]
 * @param {boolean} [props.flex] Takes the free width of a row and wraps within it.
 * @param {boolean} [props.fit] Shrinks the font to stay on one line, for amounts.
 */
export function Typography({
  variant = 'body',
  color = 'text',
  align,
  flex,
  fit,
  style,
  ...textProps
}) {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      adjustsFontSizeToFit={fit}
      numberOfLines={fit ? 1 : undefined}
      style={[
        typography[variant],
        { color: colors[color] ?? color, textAlign: align },
        flex && { flex: 1, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
