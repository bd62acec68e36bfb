import { useState } from 'react';

import { useAvailableDays, useSlots } from '../../hooks/useAppointments';

/** `start` is defined only while the server lists the chosen slot as free. */
export function useSlotSelection(filters) {
  const [choice, setChoice] = useState({});

  const daysQuery = useAvailableDays(filters);
  const days = daysQuery.data ?? [];
  const chosenDay = days.find((day) => day.date === choice.date);
  const date = (chosenDay ?? days.find((day) => day.hasFreeSlot))?.date;

  const slotsQuery = useSlots({ ...filters, date });
  const starts = slotsQuery.data?.map((slot) => slot.start) ?? [];

  // The first slot is resolved once, so that a refetch cannot change the time being booked.
  if (choice.isFirstFreeSlot && starts.length > 0) setChoice({ date, start: starts[0] });

  return {
    daysQuery,
    slotsQuery,
    days,
    date,
    starts,
    start: starts.find((start) => start === choice.start),
    selectDate: (selectedDate) => setChoice({ date: selectedDate }),
    selectStart: (start) => setChoice({ date, start }),
    selectFirstFreeSlot: () => setChoice({ isFirstFreeSlot: true }),
    refetch: () => Promise.all([daysQuery.refetch(), date && slotsQuery.refetch()]),
  };
}
