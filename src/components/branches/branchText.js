import { WEEKDAY_NAMES, WEEKDAYS } from '../../constants/weekdays';

export function formatBranchNames(branches, branchIds) {
  return branches
    .filter(({ id }) => branchIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
}

/** Joins consecutive open days into ranges: "Mon–Wed, Sat". */
export function formatOpenDays(openHours) {
  const ranges = [];
  WEEKDAYS.forEach((weekday, index) => {
    if (!openHours[weekday]) return;
    const dayName = WEEKDAY_NAMES[weekday].slice(0, 3);
    const isPreviousDayOpen = Boolean(openHours[WEEKDAYS[index - 1]]);
    if (isPreviousDayOpen) ranges.at(-1).lastDay = dayName;
    else ranges.push({ firstDay: dayName });
  });
  if (ranges.length === 0) return 'Closed all week';
  return ranges
    .map(({ firstDay, lastDay }) => (lastDay ? `${firstDay}–${lastDay}` : firstDay))
    .join(', ');
}
