import { hasUnpaidBalance, isOrderOpen } from '../utils/orderRules';
import { calculateRefundableAmount } from '../utils/refunds';
import { useAccess } from './useAccess';

/** Returns what an employee who has the `orders` section may do with `order` in its current state. */
export function useOrderPermissions(order) {
  const { isManager, hasSection } = useAccess();
  const canViewClientBalance = isManager || hasSection('money');

  return {
    canEdit: isManager && isOrderOpen(order),
    canRecordPayment: canViewClientBalance && hasUnpaidBalance(order),
    canIssueWithDebt: isManager,
    canRefund: isManager && calculateRefundableAmount(order) > 0,
    canViewClientBalance,
    canViewPoints: isManager || hasSection('loyalty'),
  };
}
