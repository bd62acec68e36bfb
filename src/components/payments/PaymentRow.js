import { StyleSheet } from 'react-native';

import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { useMoney } from '../../hooks/useMoney';
import { StatusPill } from '../ui/StatusPill';
import { formatPaymentAmount, getPaymentStatus } from './paymentText';
import { AmountRow } from '../money/AmountRow';

/** Other props go to `AmountRow`. */
export function PaymentRow({ payment, ...rowProps }) {
  const { formatAmount } = useMoney();
  const status = getPaymentStatus(payment);
  const isVoided = Boolean(payment.voidedAt);

  return (
    <AmountRow
      icon={PAYMENT_METHODS[payment.method].icon}
      amount={formatPaymentAmount(payment, formatAmount)}
      amountProps={isVoided ? { color: 'mutedText', style: styles.voided } : undefined}
      {...rowProps}
    >
      {status ? <StatusPill {...status} /> : null}
    </AmountRow>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
