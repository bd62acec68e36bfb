import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const MAX_TAP_DISTANCE = 12;

function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch and double tap zoom. A drag pans only while zoomed, so that a parent pager can scroll. */
export function ZoomableView({ size, isZoomed, onZoomChange, onTap, children }) {
  const { width, height } = size;
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Returns the zoom at `scale` that keeps the content under the focal point in position. */
  const calculateZoom = (scale, focalX, focalY) => {
    'worklet';
    const current = zoom.get();
    const ratio = scale / current.scale;
    return {
      scale,
      x: clampOffset(current.x * ratio + (focalX - width / 2) * (1 - ratio), width, scale),
      y: clampOffset(current.y * ratio + (focalY - height / 2) * (1 - ratio), height, scale),
    };
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(calculateZoom(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set({
        scale,
        x: clampOffset(x + changeX, width, scale),
        y: clampOffset(y + changeY, height, scale),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(calculateZoom(scale, x, y)));
      scheduleOnRN(onZoomChange, scale > 1);
    });

  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => {
      scheduleOnRN(onTap);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(
        Gesture.Simultaneous(pinch, pan),
        Gesture.Exclusive(doubleTap, singleTap),
      )}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={[styles.viewport, size]}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
