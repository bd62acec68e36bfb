import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius } from '../../theme';
import { Row } from './Row';

/** @param {{total: number, completed: number, label: string}} props `label` is for screen readers. */
export function ProgressSegments({ total, completed, label }) {
  const colors = useThemeColors();
  return (
    <Row
      accessible
      gap="xs"
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={completed}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completed ? colors.primary : colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radius.round },
});
