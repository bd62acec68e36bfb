import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '../ui/IconCircle';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * @param {object} props
 * @param {(distance: number) => void} props.onSlide Points moved left since the touch began.
 * @param {() => void} props.onTerminate The system took the touch.
 * @param {() => void} props.onActivate A screen reader or switch control activated the button.
 */
export function HoldToRecordButton({
  isHeld,
  onHold,
  onSlide,
  onRelease,
  onTerminate,
  onActivate,
}) {
  const startXRef = useRef(0);

  function handleGrant({ nativeEvent }) {
    startXRef.current = nativeEvent.pageX;
    onHold();
    // Keeps native ancestors on Android from intercepting the slide.
    return true;
  }

  return (
    <View
      accessible
      accessibilityRole="button"
      accessibilityLabel="Record voice message"
      // Android reports activation as an action, and iOS as a tap.
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={({ nativeEvent }) => onSlide(startXRef.current - nativeEvent.pageX)}
      onResponderRelease={onRelease}
      onResponderTerminate={onTerminate}
      style={isHeld && styles.held}
    >
      <IconCircle icon="mic" color="onPrimary" fill="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  held: { transform: [{ scale: 1.25 }] },
});
