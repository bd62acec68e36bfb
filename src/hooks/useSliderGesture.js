import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const INITIAL_PERCENT = 50;
const ACTION_STEPS = { increment: 10, decrement: -10 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_STEPS).map((name) => ({ name }));
// The first axis to leave this range gets the touch, so a vertical swipe scrolls the screen.
const ACTIVATION_RANGE = [-8, 8];

function clampPercent(value) {
  'worklet';
  return Math.min(100, Math.max(0, value));
}

/** Returns the shared `percent` (0 to 100), and the `gesture` and `trackProps` that change it. */
export function useSliderGesture() {
  const percent = useSharedValue(INITIAL_PERCENT);
  const trackWidth = useSharedValue(1);
  // Updated only when a gesture ends, so that a drag renders nothing.
  const [announcedPercent, setAnnouncedPercent] = useState(INITIAL_PERCENT);

  const calculatePercent = (x) => {
    'worklet';
    return clampPercent((100 * x) / trackWidth.get());
  };

  const pan = Gesture.Pan()
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onUpdate(({ x }) => percent.set(calculatePercent(x)))
    .onEnd(() => scheduleOnRN(setAnnouncedPercent, Math.round(percent.get())));
  const tap = Gesture.Tap()
    .maxDistance(ACTIVATION_RANGE[1])
    .onStart(({ x }) => {
      const targetPercent = Math.round(calculatePercent(x));
      percent.set(withTiming(targetPercent));
      scheduleOnRN(setAnnouncedPercent, targetPercent);
    });

  function handleAccessibilityAction({ nativeEvent }) {
    const targetPercent = clampPercent(announcedPercent + ACTION_STEPS[nativeEvent.actionName]);
    percent.set(withTiming(targetPercent));
    setAnnouncedPercent(targetPercent);
  }

  return {
    percent,
    gesture: Gesture.Race(pan, tap),
    trackProps: {
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': announcedPercent,
      onAccessibilityAction: handleAccessibilityAction,
      onLayout: (event) => trackWidth.set(event.nativeEvent.layout.width),
    },
  };
}
