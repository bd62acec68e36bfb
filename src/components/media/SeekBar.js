import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET } from '../../theme';
import { formatMediaTime } from '../../utils/mediaTime';

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_STEP_FRACTION = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const clampFraction = (fraction) => Math.min(1, Math.max(0, fraction));

/** Seeks on a tap or at the end of a drag. `renderTrack` receives the position from 0 to 1. */
export function SeekBar({ label, positionMs, durationMs, onSeek, renderTrack }) {
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState(null);
  const fraction = durationMs ? positionMs / durationMs : 0;
  const seekToFraction = (nextFraction) => onSeek(clampFraction(nextFraction) * durationMs);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD * 2, DRAG_THRESHOLD * 2])
    .onUpdate(({ x }) => setDragFraction(x / width))
    .onEnd(({ x }) => seekToFraction(x / width))
    .onFinalize(() => setDragFraction(null));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => seekToFraction(x / width));

  function handleAccessibilityAction({ nativeEvent }) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    seekToFraction(fraction + direction * ACCESSIBILITY_STEP_FRACTION);
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(clampFraction(fraction) * 100)}
        aria-valuetext={`${formatMediaTime(positionMs)} of ${formatMediaTime(durationMs)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bar}
      >
        {renderTrack(clampFraction(dragFraction ?? fraction))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
});
