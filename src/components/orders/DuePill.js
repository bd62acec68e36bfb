import { formatTime, getDaysFromToday } from '../../utils/dates';
import { getDueStatus } from '../../utils/dueDates';
import { formatCount } from '../../utils/plural';
import { StatusPill } from '../ui/StatusPill';

function describeDelay(dueAt, now) {
  const dayCount = -getDaysFromToday(dueAt, now);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} late` : `Late · ${formatTime(dueAt)}`;
}

/** Expects an `order` that has a due status at `now`. */
export function DuePill({ order, now }) {
  if (getDueStatus(order, now) === 'late') {
    return <StatusPill tone="danger" icon="alert-circle" label={describeDelay(order.dueAt, now)} />;
  }
  return <StatusPill tone="warning" icon="time" label={`Today, ${formatTime(order.dueAt)}`} />;
}
