import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius } from '../../theme';

const PULSE_DURATION_MS = 800;

/** @param {{width?: number | string, height?: number, shape?: keyof typeof radius}} props */
export function Skeleton({ width = '100%', height = 14, shape = 'pill' }) {
  const colors = useThemeColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      testID="skeleton"
      style={[
        { width, height, borderRadius: radius[shape], backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}
