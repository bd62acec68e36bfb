import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, TOUCH_TARGET } from '../../theme';
import { Typography } from './Typography';

function extractInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Array.from splits by code point, so a surrogate pair stays whole.
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** @param {{name: string, size?: number, palette?: object}} props `palette` replaces the theme's. */
export function InitialsAvatar({ name, size = TOUCH_TARGET, palette }) {
  const themeColors = useThemeColors();
  const colors = palette ?? themeColors;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.primaryTint }]}
    >
      <Typography
        variant="subheading"
        color={colors.accent}
        align="center"
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {extractInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { justifyContent: 'center', borderRadius: radius.round },
});
