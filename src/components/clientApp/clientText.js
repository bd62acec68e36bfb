import { WEEKDAYS } from '../../constants/weekdays';
import {
  addDaysToIsoDate,
  formatTime,
  formatWeekday,
  getBranchToday,
  toOffsetIsoString,
} from '../../utils/dates';

export const STAGE_SENTENCES = {
  received: 'We have your wheels',
  inRepair: 'We’re repairing your wheels',
  painting: 'Your wheels are being painted',
  qualityCheck: 'We’re doing the final checks',
  ready: 'Your wheels are ready',
  issued: 'Back on the road',
  cancelled: 'This order was cancelled',
};

/** Returns "open until 18:00" or "opens tomorrow at 09:00"; null if the branch never opens. */
function describeOpeningHours(branch, now) {
  const today = getBranchToday(branch, now);
  const localNow = toOffsetIsoString(now, branch.utcOffsetMinutes);

  for (let dayOffset = 0; dayOffset <= WEEKDAYS.length; dayOffset += 1) {
    const date = addDaysToIsoDate(today, dayOffset);
    // getUTCDay returns 0 for Sunday, which is the last of WEEKDAYS.
    const hours = branch.openHours[WEEKDAYS.at(new Date(date).getUTCDay() - 1)];
    if (!hours) continue;

    const [opensAt, closesAt] = hours.map((time) => `${date}T${time}`);
    if (localNow >= closesAt) continue;
    if (localNow >= opensAt) return `open until ${formatTime(closesAt)}`;

    const day = ['today', 'tomorrow'][dayOffset] ?? formatWeekday(date, 'long');
    return `opens ${day} at ${formatTime(opensAt)}`;
  }
  return null;
}

export function describeBranch(branch, now) {
  return [branch.name, describeOpeningHours(branch, now)].filter(Boolean).join(', ');
}

export function describeOwnBalance(balance) {
  if (balance < 0) return { label: 'You have prepaid', caption: 'Use it on your next order' };
  const label = balance > 0 ? 'You owe' : 'All settled';
  return { label, caption: 'Active orders are not included' };
}
