import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { APPOINTMENT_STATUSES } from '../../constants/appointmentStatuses';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing, typography } from '../../theme';
import { formatTime } from '../../utils/dates';
import { openAppointment } from '../appointments/appointmentNavigation';
import { formatWorkstation } from '../appointments/appointmentText';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { MINUTE_HEIGHT } from './gridMetrics';

function describeAppointment({ status, serviceNames, orderNumber }) {
  if (status === 'booked') return serviceNames.join(', ');
  return orderNumber ? `Order #${orderNumber}` : APPOINTMENT_STATUSES[status].label;
}

export function AppointmentBlock({ appointment, style }) {
  const { clientName, start, durationMin, workstation, status } = appointment;
  const { text, fill } = useThemeColors().tones[APPOINTMENT_STATUSES[status].tone];
  const { fontScale } = useWindowDimensions();
  const textHeight = durationMin * MINUTE_HEIGHT - spacing.sm;
  const lineCount = Math.floor(textHeight / (typography.label.lineHeight * fontScale));
  const nameLineCount = lineCount > 3 ? 2 : 1;
  const description = describeAppointment(appointment);

  return (
    <Touchable
      accessibilityLabel={[
        clientName,
        formatTime(start),
        formatWorkstation(workstation),
        description,
      ].join(', ')}
      onPress={() => openAppointment(appointment)}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.block,
          lineCount < 2 && styles.compact,
          { backgroundColor: fill, borderLeftColor: text },
        ]}
      >
        <Typography variant="label" color={text} numberOfLines={nameLineCount}>
          {clientName}
        </Typography>
        {lineCount > 1 ? (
          <Typography
            variant="label"
            color={text}
            numberOfLines={lineCount - nameLineCount}
            style={styles.description}
          >
            {description}
          </Typography>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: spacing.xl, paddingHorizontal: spacing.xxs, paddingVertical: 1 },
  block: {
    flex: 1,
    overflow: 'hidden',
    padding: spacing.xs,
    borderLeftWidth: 3,
    borderRadius: radius.pill,
  },
  compact: { justifyContent: 'center', paddingVertical: 0 },
  description: { fontFamily: typography.body.fontFamily },
});
