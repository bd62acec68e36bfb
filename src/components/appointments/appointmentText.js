import { formatDate, formatTime, formatWeekday } from '../../utils/dates';
import { toWallClock } from '../../utils/schedule';

export const OFFLINE_MESSAGE = 'Bookings can’t be changed';

export function formatWorkstation(workstation) {
  return `Station ${workstation}`;
}

/** Returns "Fri, 8 Jan". */
export function formatDay(isoString) {
  return `${formatWeekday(isoString)}, ${formatDate(isoString)}`;
}

export function formatStart(start) {
  return `${formatDay(start)}, ${formatTime(start)}`;
}

export function formatMinuteRange(date, { start, end }) {
  return `${formatTime(toWallClock(date, start))}–${formatTime(toWallClock(date, end))}`;
}
