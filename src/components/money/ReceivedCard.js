import { StyleSheet, View } from 'react-native';

import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { useAccess } from '../../hooks/useAccess';
import { useMoney } from '../../hooks/useMoney';
import { useThemeColors } from '../../hooks/useThemeColors';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { formatPeriod } from '../../utils/periods';
import { ActionButton } from '../ui/ActionButton';
import { MoneyCard } from '../ui/MoneyCard';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { openPaymentList } from './moneyNavigation';
import { ReceivedChart } from './ReceivedChart';

export function ReceivedCard({ query, period, today }) {
  const colors = useThemeColors();
  const { isManager } = useAccess();
  const { formatAmount } = useMoney();
  const title = `${isManager ? 'Received' : 'Received by you'} · ${formatPeriod(period)}`;

  if (query.isPending) return <Skeleton height={248} shape="moneyCard" />;
  if (!query.data) {
    return (
      <MoneyCard label={title} amount="—" caption={getErrorMessage(query.error)}>
        <ActionButton compact label="Retry" icon="refresh" onPress={query.refetch} />
      </MoneyCard>
    );
  }

  const { received, refunded, byMethod, days } = query.data;
  return (
    <MoneyCard
      label={title}
      amount={formatAmount(received)}
      caption={refunded > 0 ? `After ${formatAmount(refunded)} of refunds` : undefined}
    >
      {days.length > 1 ? <ReceivedChart days={days} today={today} /> : null}
      <View style={[styles.divider, { backgroundColor: colors.onNavy }]} />
      <Row wrap testID="received-methods" style={styles.methods}>
        {Object.entries(PAYMENT_METHODS).map(([method, { label }]) => (
          <Touchable
            key={method}
            accessibilityLabel={`${label}: ${formatAmount(byMethod[method])}`}
            onPress={() => openPaymentList({ ...period, method })}
            style={styles.method}
          >
            <Typography variant="bodyStrong" color="onNavy">
              {formatAmount(byMethod[method])}
            </Typography>
            <Typography variant="caption" color="onNavyMuted">
              {label}
            </Typography>
          </Touchable>
        ))}
      </Row>
    </MoneyCard>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, opacity: 0.16 },
  methods: { marginVertical: -spacing.xs },
  method: { flexGrow: 1, minWidth: '28%' },
});
