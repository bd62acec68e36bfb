import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Typography } from '../ui/Typography';
import { WheelIllustration } from '../ui/WheelIllustration';

const MIN_HEIGHT = 160;
const MAX_HEIGHT = 330;
// Reserved for the content below, so that a small phone shows the main action without scrolling.
const CONTENT_HEIGHT = 420;
const WHEEL_TO_HEIGHT_RATIO = 0.83;

export function BrandHero() {
  const colors = useThemeColors();
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, windowHeight - CONTENT_HEIGHT));

  return (
    <LinearGradient
      colors={colors.moneyCardGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, { minHeight: height }]}
    >
      <View style={styles.wheel}>
        <WheelIllustration size={Math.round(height * WHEEL_TO_HEIGHT_RATIO)} />
      </View>
      <Typography variant="display" color="onNavy">
        Rimsmith
      </Typography>
      <Typography color="onNavyMuted">{'Every wheel, from\ndrop-off to pickup.'}</Typography>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.xxl, borderRadius: radius.sheet, overflow: 'hidden' },
  wheel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    transform: [{ translateX: '22%' }, { translateY: '22%' }],
  },
});
