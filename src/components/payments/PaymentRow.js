import { StyleSheet } from 'react-native';

import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { useMoney } from '../../hooks/useMoney';
import { Column } from '../ui/Column';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { Typography } from '../ui/Typography';
import { formatPaymentAmount, getPaymentStatus } from './paymentText';

/** Other props go to `ListRow`. */
export function PaymentRow({ payment, ...rowProps }) {
  const { formatAmount } = useMoney();
  const status = getPaymentStatus(payment);
  const isVoided = Boolean(payment.voidedAt);

  return (
    <ListRow
      icon={PAYMENT_METHODS[payment.method].icon}
      trailing={
        <Column gap="xxs" align="flex-end">
          <Typography
            variant="subheading"
            color={isVoided ? 'mutedText' : 'text'}
            style={isVoided && styles.voided}
          >
            {formatPaymentAmount(payment, formatAmount)}
          </Typography>
          {status ? <StatusPill {...status} /> : null}
        </Column>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
