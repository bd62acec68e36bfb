import { getHourCycle, getLocale } from './locale';

// The server sends ISO strings with the branch's offset. Their wall-clock fields are read and
// formatted as UTC, so the phone's time zone and its daylight saving gaps have no effect.

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const OFFSET_PATTERN = /([+-])(\d{2}):(\d{2})$/;
const RELATIVE_DAY_LABELS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const dateFormats = new Map();

function getDateFormat(options) {
  const locale = getLocale();
  const cacheKey = JSON.stringify([locale, options]);
  if (!dateFormats.has(cacheKey)) {
    dateFormats.set(cacheKey, new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
  }
  return dateFormats.get(cacheKey);
}

function formatWallClock(isoString, options) {
  const time = isoString.slice(11, 16) || '00:00';
  return getDateFormat(options).format(new Date(`${getIsoDate(isoString)}T${time}:00Z`));
}

function formatUtcOffset(offsetMinutes) {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns "YYYY-MM-DD". */
export function getIsoDate(isoString) {
  return isoString.slice(0, 10);
}

/** Returns the wall-clock time: "2027-03-28T09:00:00". */
export function removeUtcOffset(isoString) {
  return isoString.slice(0, 19);
}

function getUtcOffsetMinutes(isoString) {
  const offsetMatch = isoString.match(OFFSET_PATTERN);
  if (!offsetMatch) return 0;

  const [, sign, hours, minutes] = offsetMatch;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Returns the instant `date` at an offset: "2027-03-28T09:00:00+02:00". */
export function toOffsetIsoString(date, utcOffsetMinutes) {
  const wallClock = new Date(date.getTime() + utcOffsetMinutes * MINUTE_MS);
  return wallClock.toISOString().slice(0, 19) + formatUtcOffset(utcOffsetMinutes);
}

function getTodayAtSameOffset(isoString, now) {
  return getIsoDate(toOffsetIsoString(now, getUtcOffsetMinutes(isoString)));
}

/** Returns calendar days from today at the offset of `isoString`; past days are negative. */
export function getDaysFromToday(isoString, now = new Date()) {
  const today = getTodayAtSameOffset(isoString, now);
  return (Date.parse(getIsoDate(isoString)) - Date.parse(today)) / DAY_MS;
}

export function formatTime(isoString) {
  const hourCycle =
    getHourCycle() ?? getDateFormat({ hour: 'numeric' }).resolvedOptions().hourCycle;
  const hour = hourCycle === 'h23' ? '2-digit' : 'numeric';
  return formatWallClock(isoString, { hour, minute: '2-digit', hourCycle });
}

/** Returns "12 Mar", with the year when it is not the current one. */
export function formatDate(isoString, now = new Date()) {
  const isCurrentYear = isoString.slice(0, 4) === getTodayAtSameOffset(isoString, now).slice(0, 4);
  const year = isCurrentYear ? undefined : 'numeric';
  return formatWallClock(isoString, { day: 'numeric', month: 'short', year });
}

/** Returns "12 Mar 2027". */
export function formatFullDate(isoString) {
  return formatWallClock(isoString, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Returns "12 Mar, 17:00". */
export function formatDateTime(isoString, now = new Date()) {
  return `${formatDate(isoString, now)}, ${formatTime(isoString)}`;
}

/** Returns "yesterday", "today", "tomorrow" or the date. */
export function formatRelativeDay(isoString, now = new Date()) {
  return RELATIVE_DAY_LABELS[getDaysFromToday(isoString, now)] ?? formatDate(isoString, now);
}

/** Returns "tomorrow, 17:00". */
export function formatRelativeDateTime(isoString, now = new Date()) {
  return `${formatRelativeDay(isoString, now)}, ${formatTime(isoString)}`;
}

/** Returns "December 2026" for "2026-12" or any date in that month. */
export function formatMonth(isoString, options = { month: 'long', year: 'numeric' }) {
  return formatWallClock(`${isoString.slice(0, 7)}-01`, options);
}

/** Returns "F", "Fri" or "Friday" for the `width` "narrow", "short" or "long". */
export function formatWeekday(isoString, width = 'short') {
  return formatWallClock(isoString, { weekday: width });
}

/** Returns "YYYY-MM-DD". It counts in UTC, whereas date-fns counts in the phone's time zone. */
export function addDaysToIsoDate(isoDate, dayCount) {
  return getIsoDate(new Date(Date.parse(getIsoDate(isoDate)) + dayCount * DAY_MS).toISOString());
}

/** Returns the branch's current date as "YYYY-MM-DD". */
export function getBranchToday(branch, now = new Date()) {
  return getIsoDate(toOffsetIsoString(now, branch.utcOffsetMinutes));
}

/** Returns "today", "yesterday", the weekday within the last week, or the date. */
export function formatRecentDay(isoString, now = new Date()) {
  const daysAgo = -getDaysFromToday(isoString, now);
  if (daysAgo > 1 && daysAgo < 7) return formatWeekday(isoString, 'long');
  return formatRelativeDay(isoString, now);
}

/** Returns "Mon 22 March". */
export function formatWeekdayDate(isoString) {
  return formatWallClock(isoString, { weekday: 'short', day: 'numeric', month: 'long' });
}

/** Returns "1 h 30 min". */
export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
