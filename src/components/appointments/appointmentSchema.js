import { z } from 'zod';

import { formatDuration, formatWeekday, getIsoDate } from '../../utils/dates';
import { createOptionalTextSchema, MAX_NOTE_LENGTH } from '../../utils/fieldSchemas';
import { getAppointmentRange, getOpenRange, includesMinute } from '../../utils/schedule';
import { formatMinuteRange } from './appointmentText';

export const slotParamsSchema = z.object({
  start: z.iso.datetime({ local: true }),
  workstation: z.coerce.number().int().min(1),
});

export const appointmentSchema = slotParamsSchema.extend({
  serviceIds: z.array(z.string()).min(1, 'Choose at least one service'),
  durationMin: z.number(),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

/** Returns a message if `slot` ({start, durationMin}) is outside the open hours, otherwise null. */
export function getClosedHoursMessage(branch, slot) {
  const date = getIsoDate(slot.start);
  const weekday = formatWeekday(date, 'long');
  const openRange = getOpenRange(branch, date);
  if (!openRange) return `${branch.name} is closed on ${weekday}`;

  const { start, end } = getAppointmentRange(slot);
  if (!includesMinute(openRange, start)) {
    return `${branch.name} is only open ${formatMinuteRange(date, openRange)} on ${weekday}`;
  }
  if (end <= openRange.end) return null;
  return `Ends ${formatDuration(end - openRange.end)} after closing. Start earlier or shorten it.`;
}
