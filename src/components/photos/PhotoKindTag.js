import { StyleSheet, View } from 'react-native';

import { PHOTO_KIND_LABELS } from '../../constants/photoKinds';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Typography } from '../ui/Typography';

/** @param {{kind: 'before' | 'after', side?: 'left' | 'right'}} props */
export function PhotoKindTag({ kind, side = 'left' }) {
  const colors = useThemeColors();

  return (
    <View style={[styles.tag, { [side]: spacing.xs, backgroundColor: colors.mediaScrim }]}>
      <Typography variant="micro" color="onNavy" maxFontSizeMultiplier={1.3}>
        {PHOTO_KIND_LABELS[kind]}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    bottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
