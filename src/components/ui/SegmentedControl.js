import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, shadows, spacing } from '../../theme';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TRACK_PADDING = 3;

/** @param {{options: {value: unknown, label: string}[], value: unknown, onChange: (value: unknown) => void}} props */
export function SegmentedControl({ options, value, onChange, style }) {
  const colors = useThemeColors();
  const selectedStyle = [shadows.raised, { backgroundColor: colors.raisedSurface }];
  return (
    <Row
      gap="none"
      accessibilityRole="tablist"
      style={[styles.track, { backgroundColor: colors.fill }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Typography
                variant="captionStrong"
                color={isSelected ? 'text' : 'mutedText'}
                align="center"
                numberOfLines={1}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control },
  target: { flex: 1, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
});
