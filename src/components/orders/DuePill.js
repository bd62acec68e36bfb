import { formatTime, getDaysFromToday } from '../../utils/dates';
import { getDueStatus } from '../../utils/dueDates';
import { formatCount } from '../../utils/plural';
import { StatusPill } from '../ui/StatusPill';

export const DUE_STATUS_APPEARANCES = {
  late: { tone: 'danger', icon: 'alert-circle' },
  today: { tone: 'warning', icon: 'time' },
};

function describeDelay(dueAt, now) {
  const dayCount = -getDaysFromToday(dueAt, now);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} late` : `Late · ${formatTime(dueAt)}`;
}

/** Expects an `order` that has a due status at `now`. */
export function DuePill({ order, now }) {
  const status = getDueStatus(order, now);
  const label =
    status === 'late' ? describeDelay(order.dueAt, now) : `Today, ${formatTime(order.dueAt)}`;
  return <StatusPill label={label} {...DUE_STATUS_APPEARANCES[status]} />;
}
