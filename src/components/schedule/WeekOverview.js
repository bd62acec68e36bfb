import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { formatCount } from '../../utils/plural';
import { formatDay, formatMinuteRange } from '../appointments/appointmentText';
import { Card } from '../ui/Card';
import { PullToRefresh } from '../ui/PullToRefresh';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { OccupancyChart } from './OccupancyChart';

export function WeekOverview({ days, today, onSelectDate, onRefresh }) {
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);

  // A live update lays the cards out again, and must not move the list.
  function scrollToToday(event) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    >
      {days.map((day) => (
        <DayCard
          key={day.date}
          day={day}
          isToday={day.date === today}
          onPress={() => onSelectDate(day.date)}
          onLayout={day.date === today ? scrollToToday : undefined}
        />
      ))}
    </ScrollView>
  );
}

function describeDay({ date, openRange, bookings }) {
  const hours = openRange ? formatMinuteRange(date, openRange) : 'Closed';
  if (bookings.length > 0) return `${formatCount(bookings.length, 'booking')} · ${hours}`;
  return openRange ? `Free · ${hours}` : hours;
}

function DayCard({ day, isToday, onPress, onLayout }) {
  const { date, bookings, columns, visibleRange } = day;
  return (
    <Card padding="md" gap="xs" onPress={onPress} onLayout={onLayout}>
      <Row wrap gap="xs" justify="space-between">
        <Typography variant="bodyStrong" color={isToday ? 'accent' : 'text'}>
          {formatDay(date)}
        </Typography>
        <Typography variant="caption" color="mutedText">
          {describeDay(day)}
        </Typography>
      </Row>
      {bookings.length > 0 ? (
        <>
          <OccupancyChart columns={columns} visibleRange={visibleRange} />
          <Typography variant="caption" numberOfLines={2}>
            {bookings
              .map(({ start, clientName }) => `${formatTime(start)}\u00A0${clientName}`)
              .join(' · ')}
          </Typography>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
});
