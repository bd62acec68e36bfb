import { formatMonth } from '../../utils/dates';

export const ADJUSTMENT_KINDS = {
  bonus: { label: 'Bonus', actionLabel: 'Add bonus', icon: 'add-circle-outline' },
  deduction: { label: 'Deduction', actionLabel: 'Add deduction', icon: 'remove-circle-outline' },
};

export function describePeriod(period) {
  return `${period.employeeName} · ${formatMonth(period.from)}`;
}

export function describeAdjustment({ kind, amount }, formatAmount) {
  return `${ADJUSTMENT_KINDS[kind].label} of ${formatAmount(amount)}`;
}
