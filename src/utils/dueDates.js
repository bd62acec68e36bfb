import { getDaysFromToday } from './dates';
import { isOrderOpen } from './orderRules';

export const DUE_STATUSES = ['late', 'today'];

/**
 * An order that is not yet ready is "late" once `dueAt` has passed, and "today" while `dueAt` is
 * later on the branch's current date.
 * @returns {'late' | 'today' | null}
 */
export function getDueStatus(order, now) {
  const isInProgress = isOrderOpen(order) && order.stage !== 'ready';
  if (!order.dueAt || !isInProgress) return null;
  if (Date.parse(order.dueAt) < now.getTime()) return 'late';
  return getDaysFromToday(order.dueAt, now) === 0 ? 'today' : null;
}

export function countDueOrders(orders, now) {
  const countOrders = (status) =>
    orders.filter((order) => getDueStatus(order, now) === status).length;
  return { late: countOrders('late'), today: countOrders('today') };
}

function getDueTime({ dueAt }) {
  return dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
}

/** Sorts the earliest `dueAt` first, and orders without one last. */
export function compareDueDates(left, right) {
  return getDueTime(left) - getDueTime(right);
}
