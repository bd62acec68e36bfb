import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { PAGE_MARGIN, spacing } from '../../theme';
import { getIsoDate } from '../../utils/dates';
import { getMinuteOfDay, includesMinute } from '../../utils/schedule';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { formatWorkstation } from '../appointments/appointmentText';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/ListCard';
import { PullToRefresh } from '../ui/PullToRefresh';
import { SectionHeader } from '../ui/SectionHeader';
import { Typography } from '../ui/Typography';
import { CurrentTimeLine } from './CurrentTimeLine';
import { GUTTER_WIDTH, MIN_COLUMN_WIDTH, MINUTE_HEIGHT } from './gridMetrics';
import { HourGutter } from './HourGutter';
import { WorkstationColumn } from './WorkstationColumn';

const VISIBLE_PAST_MINUTES = 90;

function getInitialOffset({ date, visibleRange }, now) {
  const minute = getMinuteOfDay(now);
  if (getIsoDate(now) !== date || !includesMinute(visibleRange, minute)) return 0;
  return Math.max(0, minute - visibleRange.start - VISIBLE_PAST_MINUTES) * MINUTE_HEIGHT;
}

/** `day` is a result of `buildDaySchedule` that has a `visibleRange`. */
export function DayGrid({ day, now, onSelectSlot, onRefresh }) {
  const { date, visibleRange, columns, releasedBookings } = day;
  const scrollRef = useRef(null);
  const [initialOffset] = useState(() => getInitialOffset(day, now));
  const scrollX = useSharedValue(0);
  const handleColumnScroll = useAnimatedScrollHandler((event) => {
    scrollX.set(event.contentOffset.x);
  });
  const headerOffsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));
  const viewportWidth = useWindowDimensions().width - 2 * PAGE_MARGIN - GUTTER_WIDTH;
  const width = Math.max(MIN_COLUMN_WIDTH, viewportWidth / columns.length);
  const height = (visibleRange.end - visibleRange.start) * MINUTE_HEIGHT;

  useEffect(() => {
    scrollRef.current.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset]);

  return (
    <View testID="day-grid" style={styles.grid}>
      {day.bookings.length === 0 ? (
        <Banner
          tone="neutral"
          icon="calendar-outline"
          title="No bookings"
          message={onSelectSlot ? 'Tap a time to book' : null}
          style={styles.banner}
        />
      ) : null}
      <View style={styles.header}>
        <Animated.View style={[styles.row, { width: width * columns.length }, headerOffsetStyle]}>
          {columns.map(({ workstation }) => (
            <Typography
              key={workstation}
              fit
              variant="captionStrong"
              color="mutedText"
              align="center"
              style={{ width }}
            >
              {formatWorkstation(workstation)}
            </Typography>
          ))}
        </Animated.View>
      </View>
      <ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.row, { height }]}>
          <HourGutter date={date} visibleRange={visibleRange} />
          <Animated.ScrollView
            horizontal
            bounces={false}
            scrollEventThrottle={16}
            onScroll={handleColumnScroll}
          >
            {columns.map((column) => (
              <WorkstationColumn
                key={column.workstation}
                column={column}
                date={date}
                visibleRange={visibleRange}
                width={width}
                onSelectSlot={onSelectSlot}
              />
            ))}
          </Animated.ScrollView>
          <CurrentTimeLine now={now} date={date} visibleRange={visibleRange} />
        </View>
        {releasedBookings.length > 0 ? (
          <>
            <SectionHeader title="Cancelled and no-shows" />
            <ListCard>
              {releasedBookings.map((booking) => (
                <AppointmentRow key={booking.id} appointment={booking} />
              ))}
            </ListCard>
          </>
        ) : null}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  banner: { marginBottom: spacing.sm },
  header: { overflow: 'hidden', marginLeft: GUTTER_WIDTH, paddingBottom: spacing.xs },
  row: { flexDirection: 'row' },
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
