import { formatRelativeDay, getDaysFromToday } from '../../utils/dates';
import { formatCount } from '../../utils/plural';

/** The server assigns numbers, so an unsent order has none. */
export function formatOrderNumber({ number }) {
  return number === null ? 'New' : `#${number}`;
}

/** Returns "BMW 330i · 4 × 19″". */
export function describeWheels({ vehicleMake, wheelCount, diameter }) {
  return [vehicleMake, `${wheelCount} × ${diameter}″`].filter(Boolean).join(' · ');
}

/** Returns "due tomorrow" or "1 day late". */
export function describeDueDate(dueAt) {
  const daysLeft = getDaysFromToday(dueAt);
  if (daysLeft < 0) return { text: `${formatCount(-daysLeft, 'day')} late`, isLate: true };
  return { text: `due ${formatRelativeDay(dueAt)}`, isLate: false };
}
