import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useAdapters } from '../../context/AdaptersContext';
import { formatDate, getIsoDate } from '../../utils/dates';
import { FieldRow } from '../orderForm/FieldRow';

/** `today` is the branch's date. The picker runs in UTC, so the phone's zone cannot shift a day. */
export function CheckInDateRow({ control, today }) {
  const { DatePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name: 'checkedIn' });
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date) {
    setIsOpen(false);
    field.onChange(getIsoDate(date.toISOString()));
  }

  return (
    <>
      <FieldRow
        title="Checked in"
        value={field.value === today ? 'Today' : formatDate(field.value)}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        modal
        mode="date"
        title="Checked in"
        open={isOpen}
        date={new Date(`${field.value}T12:00:00Z`)}
        maximumDate={new Date(`${today}T23:59:59Z`)}
        timeZoneOffsetInMinutes={0}
        onConfirm={confirmDate}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
