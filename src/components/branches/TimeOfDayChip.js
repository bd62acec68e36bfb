import { useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { formatTime } from '../../utils/dates';
import { Chip } from '../ui/Chip';

/** @param {{label: string, value: string, onChange: (time: string) => void}} props Times are "HH:mm". */
export function TimeOfDayChip({ label, value, onChange }) {
  const { DatePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The picker edits an instant. A fixed day in UTC keeps the phone's time zone out of the result.
  const date = new Date(`2000-01-01T${value}:00Z`);
  const formattedTime = formatTime(date.toISOString());

  function confirmTime(selectedDate) {
    setIsPickerOpen(false);
    onChange(selectedDate.toISOString().slice(11, 16));
  }

  return (
    <>
      <Chip
        label={formattedTime}
        accessibilityLabel={`${label} ${formattedTime}`}
        onPress={() => setIsPickerOpen(true)}
      />
      <DatePicker
        modal
        open={isPickerOpen}
        mode="time"
        title={label}
        date={date}
        minuteInterval={15}
        timeZoneOffsetInMinutes={0}
        onConfirm={confirmTime}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
