import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToIsoDate, formatDate } from './dates';

/** @typedef {{from: string, to: string}} Period Branch-local dates; both ends are included. */

const MAX_PERIOD_DAYS = 366;

export const PERIOD_PRESETS = {
  today: { label: 'Today', getStartDate: (today) => today },
  week: { label: 'Last 7 days', getStartDate: (today) => addDaysToIsoDate(today, -6) },
  month: { label: 'This month', getStartDate: (today) => `${today.slice(0, 7)}-01` },
};

/** Returns the period of a "YYYY-MM" month. */
export function getMonthPeriod(month) {
  return { from: `${month}-01`, to: `${month}-${getDaysInMonth(parseISO(month))}` };
}

export function expandToMonths({ from, to }) {
  return { from: getMonthPeriod(from.slice(0, 7)).from, to: getMonthPeriod(to.slice(0, 7)).to };
}

/** Returns "2 Jan – 8 Jan", or the date of a one-day period. */
export function formatPeriod({ from, to }) {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

export function getPeriodError({ from, to }) {
  if (from > to) return 'The first day must not be after the last day';

  const dayCount = differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
  return dayCount > MAX_PERIOD_DAYS ? 'Choose a period of up to one year' : null;
}
