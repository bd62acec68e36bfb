import { Pressable, StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { formatTime } from '../../utils/dates';
import { getAppointmentRange, listHourMarks, toWallClock } from '../../utils/schedule';
import { formatWorkstation } from '../appointments/appointmentText';
import { AppointmentBlock } from './AppointmentBlock';
import { getRangeStyle } from './gridMetrics';

export function WorkstationColumn({ column, date, visibleRange, width, onSelectSlot }) {
  const colors = useThemeColors();
  const { workstation, openRange, bookings } = column;
  const freeRanges = onSelectSlot ? column.freeRanges : [];

  return (
    <View
      style={[
        styles.column,
        { width, backgroundColor: colors.closedHours, borderColor: colors.border },
      ]}
    >
      {openRange ? (
        <View
          style={[getRangeStyle(openRange, visibleRange), { backgroundColor: colors.surface }]}
        />
      ) : null}
      {listHourMarks(visibleRange).map((start) => (
        <View
          key={start}
          style={[
            getRangeStyle({ start, end: start }, visibleRange),
            styles.hourLine,
            { backgroundColor: colors.border },
          ]}
        />
      ))}
      {freeRanges.map((range) => {
        const start = toWallClock(date, range.start);
        return (
          <Pressable
            key={range.start}
            accessibilityRole="button"
            accessibilityLabel={`Book ${formatTime(start)}, ${formatWorkstation(workstation)}`}
            onPress={() => onSelectSlot({ start, workstation })}
            style={({ pressed }) => [
              getRangeStyle(range, visibleRange),
              pressed && { backgroundColor: colors.primaryTint },
            ]}
          />
        );
      })}
      {bookings.map((booking) => (
        <AppointmentBlock
          key={booking.id}
          appointment={booking}
          style={getRangeStyle(getAppointmentRange(booking), visibleRange)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { borderLeftWidth: 1 },
  hourLine: { height: 1 },
});
