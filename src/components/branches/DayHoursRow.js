import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column } from '../ui/Column';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { DEFAULT_HOURS } from './branchSchema';
import { TimeOfDayChip } from './TimeOfDayChip';

/** @param {{dayName: string, hours: string[] | null, onChange: (hours: string[] | null) => void, error?: string}} props */
export function DayHoursRow({ dayName, hours, onChange, error }) {
  const isOpen = hours !== null;

  return (
    <Column style={styles.row}>
      <Row wrap gap="xs" justify="space-between">
        <Touchable
          accessibilityRole="checkbox"
          accessibilityLabel={`Open on ${dayName}`}
          aria-checked={isOpen}
          onPress={() => onChange(isOpen ? null : DEFAULT_HOURS)}
          style={styles.day}
        >
          <Icon
            name={isOpen ? 'checkbox' : 'square-outline'}
            size={22}
            color={isOpen ? 'accent' : 'mutedText'}
          />
          <Typography variant="bodyMedium">{dayName.slice(0, 3)}</Typography>
          {isOpen ? null : (
            <Typography flex color="mutedText" align="right">
              Closed
            </Typography>
          )}
        </Touchable>
        {isOpen ? <HoursRange dayName={dayName} hours={hours} onChange={onChange} /> : null}
      </Row>
      <FieldMessage error={error} />
    </Column>
  );
}

function HoursRange({ dayName, hours: [openingTime, closingTime], onChange }) {
  function changeClosingTime(time) {
    // As a closing time, midnight is the end of the day.
    onChange([openingTime, time === '00:00' ? '24:00' : time]);
  }

  return (
    <Row gap="xxs">
      <TimeOfDayChip
        label={`${dayName} opens at`}
        value={openingTime}
        onChange={(time) => onChange([time, closingTime])}
      />
      <Typography aria-hidden color="mutedText">
        –
      </Typography>
      <TimeOfDayChip
        label={`${dayName} closes at`}
        value={closingTime}
        onChange={changeClosingTime}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xxs },
  day: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
});
