import { getFirstName } from '../../utils/names';

/** Returns "€1,120 from Max". */
export function describeHandover({ amount, employeeName }, formatAmount) {
  return `${formatAmount(amount)} from ${getFirstName(employeeName)}`;
}

/** Returns "€100 short" or "€100 over", or null when the cash is uncounted or the amounts match. */
export function describeDifference({ amount, countedAmount }, formatAmount) {
  if (countedAmount === null || countedAmount === amount) return null;
  const direction = countedAmount < amount ? 'short' : 'over';
  return `${formatAmount(Math.abs(amount - countedAmount))} ${direction}`;
}
