import { useController } from 'react-hook-form';

import { WEEKDAY_NAMES, WEEKDAYS } from '../../constants/weekdays';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';
import { DayHoursRow } from './DayHoursRow';

/** The field `name` of `control` maps each weekday to `[openingTime, closingTime]` or null. */
export function OpenHoursField({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  const { value: openHours, onChange } = field;
  const openDays = WEEKDAYS.filter((weekday) => openHours[weekday] !== null);
  const [firstOpenDay] = openDays;
  const hasDifferentHours = new Set(openDays.map((weekday) => openHours[weekday].join())).size > 1;

  function copyFirstDayHours() {
    const copiedHours = openDays.map((weekday) => [weekday, openHours[firstOpenDay]]);
    onChange({ ...openHours, ...Object.fromEntries(copiedHours) });
  }

  return (
    <Column gap="xs">
      <Typography variant="captionStrong" color="mutedText">
        Open hours
      </Typography>
      <ListCard>
        {WEEKDAYS.map((weekday) => (
          <DayHoursRow
            key={weekday}
            dayName={WEEKDAY_NAMES[weekday]}
            hours={openHours[weekday]}
            error={fieldState.error?.[weekday]?.message}
            onChange={(hours) => onChange({ ...openHours, [weekday]: hours })}
          />
        ))}
        {hasDifferentHours ? (
          <TextButton
            icon="copy-outline"
            label={`Copy ${WEEKDAY_NAMES[firstOpenDay]} to all open days`}
            onPress={copyFirstDayHours}
          />
        ) : null}
      </ListCard>
    </Column>
  );
}
