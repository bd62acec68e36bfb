import { SafeAreaView } from 'react-native-safe-area-context';

import { useMoney } from '../../hooks/useMoney';
import { useOrderPermissions } from '../../hooks/useOrderPermissions';
import { hasUnpaidBalance, isOrderOpen } from '../../utils/orderRules';
import { calculateRefundableAmount } from '../../utils/refunds';
import { ActionButton } from '../ui/ActionButton';
import { ScreenFooter } from '../ui/ScreenFooter';
import { NextStageButton } from './NextStageButton';

export function OrderFooter({ order, onOpenSheet }) {
  const { formatAmount } = useMoney();
  const { canRecordPayment, canRefund } = useOrderPermissions(order);

  if (isOrderOpen(order)) {
    return (
      <ScreenFooter
        label={order.balance < 0 ? 'Overpaid' : 'Balance'}
        amount={formatAmount(Math.abs(order.balance))}
      >
        <NextStageButton order={order} onIssue={() => onOpenSheet('issue')} />
      </ScreenFooter>
    );
  }
  if (hasUnpaidBalance(order)) {
    return (
      <ScreenFooter label="Debt" amount={formatAmount(order.balance)}>
        {canRecordPayment ? (
          <ActionButton label="Take payment" onPress={() => onOpenSheet('payment')} />
        ) : null}
      </ScreenFooter>
    );
  }
  if (!canRefund) return <SafeAreaView edges={['bottom']} />;

  return (
    <ScreenFooter label="Prepayment" amount={formatAmount(calculateRefundableAmount(order))}>
      <ActionButton label="Refund" onPress={() => onOpenSheet('refund')} />
    </ScreenFooter>
  );
}
