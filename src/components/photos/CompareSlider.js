import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSliderGesture } from '../../hooks/useSliderGesture';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, shadows } from '../../theme';
import { Icon } from '../ui/Icon';
import { CompareLayer } from './CompareLayer';

const HANDLE_SIZE = 36;

/** Shows `before` to the left of a draggable divider, and `after` to its right. */
export function CompareSlider({ before, after, aspectRatio }) {
  const colors = useThemeColors();
  const { percent, gesture, trackProps } = useSliderGesture();

  // The clip and its content translate in opposite directions, so a drag causes no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${percent.get() - 100}%` }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 - percent.get()}%` }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${percent.get() - 50}%` }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...trackProps}
        accessibilityLabel="Before and after"
        collapsable={false}
        style={[styles.frame, { aspectRatio }]}
      >
        <CompareLayer photo={after} frameAspectRatio={aspectRatio} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <CompareLayer photo={before} frameAspectRatio={aspectRatio} />
          </Animated.View>
        </Animated.View>
        <View style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.centered, dividerStyle]}>
            <View style={[styles.line, { backgroundColor: colors.onNavy }]} />
            <View style={[styles.handle, styles.centered, { backgroundColor: colors.onNavy }]}>
              <Icon name="code-outline" size={22} color="navy" />
            </View>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radius.control, overflow: 'hidden' },
  clip: { overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', width: 2, height: '100%' },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    ...shadows.card,
  },
});
