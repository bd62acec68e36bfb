import { formatTime, formatWeekday, formatWeekdayDate } from '../../utils/dates';

/** Returns "Mon 22 March, 10:00". */
export function formatVisitStart(start) {
  return `${formatWeekdayDate(start)}, ${formatTime(start)}`;
}

/** Returns "Tue 12, 10:30". */
export function formatShortStart(start) {
  const dayOfMonth = Number(start.slice(8, 10));
  return `${formatWeekday(start)} ${dayOfMonth}, ${formatTime(start)}`;
}
