import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, shadows, spacing, TOUCH_TARGET } from '../../theme';
import { formatTime } from '../../utils/dates';
import { Column } from '../ui/Column';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const SKELETON_SLOT_COUNT = 12;

function getDayPeriod(start) {
  const hour = Number(start.slice(11, 13));
  if (hour < 12) return 'Morning';
  return hour < 18 ? 'Afternoon' : 'Evening';
}

/** @param {{starts: string[], selectedStart?: string, onSelect: (start: string) => void}} props */
export function SlotGrid({ starts, selectedStart, onSelect }) {
  const dayPeriods = [...new Set(starts.map(getDayPeriod))];

  return dayPeriods.map((dayPeriod) => (
    <Column key={dayPeriod} gap="md">
      <Typography variant="captionStrong" color="mutedText" accessibilityRole="header">
        {dayPeriod}
      </Typography>
      <View style={styles.grid}>
        {starts
          .filter((start) => getDayPeriod(start) === dayPeriod)
          .map((start) => (
            <SlotButton
              key={start}
              label={formatTime(start)}
              selected={start === selectedStart}
              onPress={() => onSelect(start)}
            />
          ))}
      </View>
    </Column>
  ));
}

function SlotButton({ label, selected, onPress }) {
  const { primary, surface, border } = useThemeColors();
  const appearance = selected
    ? { backgroundColor: primary, borderColor: primary }
    : { backgroundColor: surface, borderColor: border };

  return (
    <View style={styles.cell}>
      <Touchable aria-selected={selected} onPress={onPress} style={[styles.slot, appearance]}>
        <Typography fit variant="bodyStrong" align="center" color={selected ? 'onPrimary' : 'text'}>
          {label}
        </Typography>
      </Touchable>
    </View>
  );
}

export function SlotGridSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading free times" style={styles.grid}>
      {Array.from({ length: SKELETON_SLOT_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height={TOUCH_TARGET} shape="control" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  slot: { justifyContent: 'center', borderWidth: 1, borderRadius: radius.control, ...shadows.card },
});
