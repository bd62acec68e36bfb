import { StyleSheet, View } from 'react-native';

import { APPOINTMENT_STATUSES } from '../../constants/appointmentStatuses';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius } from '../../theme';
import { getAppointmentRange } from '../../utils/schedule';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

/** One horizontal track per workstation, with a bar for each booking. */
export function OccupancyChart({ columns, visibleRange }) {
  const colors = useThemeColors();
  const toPercent = (minutes) => `${(100 * minutes) / (visibleRange.end - visibleRange.start)}%`;

  function getBarStyle(booking) {
    return {
      left: toPercent(getAppointmentRange(booking).start - visibleRange.start),
      width: toPercent(booking.durationMin),
      backgroundColor: colors.tones[APPOINTMENT_STATUSES[booking.status].tone].text,
    };
  }

  return (
    <Column aria-hidden>
      {columns.map(({ workstation, bookings }) => (
        <Row key={workstation} gap="xs">
          <Typography fit variant="micro" color="mutedText" style={styles.label}>
            {workstation}
          </Typography>
          <View style={[styles.track, { backgroundColor: colors.fill }]}>
            {bookings.map((booking) => (
              <View key={booking.id} style={[styles.bar, getBarStyle(booking)]} />
            ))}
          </View>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { width: 16 },
  track: { flex: 1, height: 8, overflow: 'hidden', borderRadius: radius.pill },
  bar: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.pill },
});
