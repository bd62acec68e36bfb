import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing, wheelColors } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { WheelIllustration } from '../ui/WheelIllustration';

export function getRimColor(finish) {
  if (/bronze|gold|copper/i.test(finish)) return wheelColors.bronze;
  if (/black|graphite|anthracite|gunmetal|gr[ae]y/i.test(finish)) return wheelColors.graphite;
  return wheelColors.silver;
}

export function OrderThumbnail({ order, size = 52 }) {
  const colors = useThemeColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.border }]}>
      <WheelIllustration size={size - 2 * spacing.xs} rimColor={getRimColor(order.finish ?? '')} />
      {order.coverPhoto ? <MediaImage media={order.coverPhoto} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.xs, borderRadius: radius.control, overflow: 'hidden' },
});
