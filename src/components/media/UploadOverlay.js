import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

/** Covers a thumbnail with a result of `useUploadStatus`. */
export function UploadOverlay({ status: { icon, label, progress = 0, isRejected }, style }) {
  const colors = useThemeColors();
  const backgroundColor = isRejected ? colors.mediaDangerScrim : colors.mediaScrim;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor }, style]}>
      <Icon name={icon} color="onNavy" />
      <Typography variant="micro" color="onNavy" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
      <View
        style={[styles.bar, { width: `${progress * 100}%`, backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  bar: { position: 'absolute', top: 0, left: 0, height: spacing.xs },
});
