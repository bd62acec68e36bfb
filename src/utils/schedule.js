// Times are wall-clock minutes since the branch's midnight. A range is {start, end}, end exclusive.

import { RELEASED_STATUSES } from '../constants/appointmentStatuses';
import { WEEKDAYS } from '../constants/weekdays';
import { addDaysToIsoDate, getIsoDate } from './dates';

export const SLOT_MINUTES = 30;
const DAY_MINUTES = 24 * 60;

function parseMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function getMinuteOfDay(isoString) {
  return parseMinutes(isoString.slice(11));
}

/** Returns "2027-03-28T09:30:00" for "2027-03-28" and 570. */
export function toWallClock(date, minuteOfDay) {
  return new Date(Date.parse(date) + minuteOfDay * 60_000).toISOString().slice(0, 19);
}

/** Returns 0 for Monday. */
function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function listWeekDates(date) {
  return WEEKDAYS.map((_weekday, index) => addDaysToIsoDate(date, index - getWeekdayIndex(date)));
}

/** Returns null when `branch` is closed on `date`. */
export function getOpenRange(branch, date) {
  const hours = branch.openHours[WEEKDAYS[getWeekdayIndex(date)]];
  return hours ? { start: parseMinutes(hours[0]), end: parseMinutes(hours[1]) } : null;
}

export function getAppointmentRange({ start, durationMin }) {
  return { start: getMinuteOfDay(start), end: getMinuteOfDay(start) + durationMin };
}

export function listMinutes({ start, end }, stepMinutes) {
  const length = Math.ceil((end - start) / stepMinutes);
  return Array.from({ length }, (_value, index) => start + index * stepMinutes);
}

export function listHourMarks({ start, end }) {
  return listMinutes({ start: Math.ceil(start / 60) * 60, end }, 60);
}

export function listWorkstations(workstationCount) {
  return Array.from({ length: workstationCount }, (_value, index) => index + 1);
}

/** Returns the whole slots that cover `ranges` plus one on each side, or null without ranges. */
function getVisibleRange(ranges) {
  if (ranges.length === 0) return null;
  const firstIndex = Math.floor(Math.min(...ranges.map(({ start }) => start)) / SLOT_MINUTES);
  const lastIndex = Math.ceil(Math.max(...ranges.map(({ end }) => end)) / SLOT_MINUTES);
  return {
    start: Math.max(0, (firstIndex - 1) * SLOT_MINUTES),
    end: Math.min(DAY_MINUTES, (lastIndex + 1) * SLOT_MINUTES),
  };
}

/** Returns the ranges between `appointments`, split at the slot boundaries. */
function listFreeRanges(openRange, appointments) {
  if (!openRange) return [];
  const busyRanges = appointments.map(getAppointmentRange);
  const busyBoundaries = busyRanges.flatMap(({ start, end }) => [start, end]);
  const boundaries = [...new Set([...listMinutes(openRange, SLOT_MINUTES), ...busyBoundaries])]
    .filter((minute) => includesMinute(openRange, minute))
    .sort((left, right) => left - right);
  return boundaries
    .map((start, index) => ({ start, end: boundaries[index + 1] ?? openRange.end }))
    .filter(({ start }) => !busyRanges.some((range) => includesMinute(range, start)));
}

export function includesMinute({ start, end }, minute) {
  return minute >= start && minute < end;
}

export function occupiesSlot({ status }) {
  return !RELEASED_STATUSES.includes(status);
}

/** The result includes bookings made before the hours or workstations of `branch` were reduced. */
export function buildDaySchedule(branch, date, appointments) {
  const dayAppointments = appointments.filter(({ start }) => getIsoDate(start) === date);
  const bookings = dayAppointments.filter(occupiesSlot);
  const openRange = getOpenRange(branch, date);
  const workstations = new Set([
    ...listWorkstations(branch.workstations),
    ...bookings.map(({ workstation }) => workstation).sort((left, right) => left - right),
  ]);

  function buildColumn(workstation) {
    const columnBookings = bookings.filter((booking) => booking.workstation === workstation);
    const columnOpenRange = workstation <= branch.workstations ? openRange : null;
    const freeRanges = listFreeRanges(columnOpenRange, columnBookings);
    return { workstation, bookings: columnBookings, openRange: columnOpenRange, freeRanges };
  }

  return {
    date,
    openRange,
    bookings,
    releasedBookings: dayAppointments.filter((appointment) => !occupiesSlot(appointment)),
    visibleRange: getVisibleRange(
      [openRange, ...bookings.map(getAppointmentRange)].filter(Boolean),
    ),
    columns: [...workstations].map(buildColumn),
  };
}
