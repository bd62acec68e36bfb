import { formatMonth, formatWeekday } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

// Bars without `formatLabel` are too narrow for a label each.
const SCALES = [
  {
    maxDayCount: DAYS_PER_WEEK,
    unit: 'day',
    getKey: (date) => date,
    formatLabel: (date) => formatWeekday(date, 'narrow'),
  },
  {
    maxDayCount: 14,
    unit: 'day',
    getKey: (date) => date,
    formatLabel: (date) => String(Number(date.slice(8))),
  },
  { maxDayCount: 31, unit: 'day', getKey: (date) => date },
  { maxDayCount: 92, unit: 'week', getKey: (_date, index) => Math.floor(index / DAYS_PER_WEEK) },
  {
    maxDayCount: Infinity,
    unit: 'month',
    getKey: (date) => date.slice(0, 7),
    formatLabel: (date) => formatMonth(date, { month: 'narrow' }),
  },
];

/** Sums consecutive `days` into bars of one day, week or month. */
export function groupDaysIntoBars(days) {
  const { unit, getKey, formatLabel } = SCALES.find((scale) => days.length <= scale.maxDayCount);
  const barsByKey = new Map();
  days.forEach(({ date, amount }, index) => {
    const key = getKey(date, index);
    const bar = barsByKey.get(key) ?? { from: date, amount: 0, label: formatLabel?.(date) };
    barsByKey.set(key, { ...bar, to: date, amount: bar.amount + amount });
  });
  return { unit, bars: [...barsByKey.values()] };
}
