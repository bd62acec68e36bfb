import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/plural';

export function describeContents({ count, description }) {
  return `${count} × ${description}`;
}

export function describePeriod({ checkedIn, releasedAt, monthCount }) {
  if (releasedAt) return `${formatDate(checkedIn)} – ${formatDate(releasedAt)}`;
  if (monthCount === 0) return `Since ${formatDate(checkedIn)}`;
  return `Since ${formatDate(checkedIn)} · ${formatCount(monthCount, 'month')}`;
}
