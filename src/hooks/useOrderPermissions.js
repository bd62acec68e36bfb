import { hasUnpaidBalance, isOrderOpen } from '../utils/orderRules';
import { calculateRefundableAmount, calculateUsablePrepayment } from '../utils/refunds';
import { useAccess } from './useAccess';

/** Returns what an employee who has the `orders` section may do with `order` in its current state. */
export function useOrderPermissions(order) {
  const { isManager, hasSection } = useAccess();
  const isSaved = order.number !== null;
  const canViewClientBalance = isManager || hasSection('money');

  return {
    canEdit: isManager && isOrderOpen(order),
    canRecordPayment: canViewClientBalance && hasUnpaidBalance(order),
    canIssueWithDebt: isManager,
    canRefund: isManager && calculateRefundableAmount(order) > 0,
    canUsePrepayment:
      isManager && isSaved && isOrderOpen(order) && calculateUsablePrepayment(order) > 0,
    canResolveConflict: isManager && hasSection('money'),
    canStore: isManager && isSaved && hasSection('storage'),
    canViewClientBalance,
    canViewPoints: isManager || hasSection('loyalty'),
  };
}
