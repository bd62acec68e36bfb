import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useUnsentCashAmount } from '../../hooks/useCash';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { formatRecentDay } from '../../utils/dates';
import { formatCount } from '../../utils/plural';
import { Icon } from '../ui/Icon';
import { MoneyCard } from '../ui/MoneyCard';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { HandOverButton } from './HandOverButton';

function describeCash({ amount, paymentCount, since }) {
  if (paymentCount > 0) {
    const firstDay = formatRecentDay(since);
    const periodText = firstDay === 'today' ? firstDay : `since ${firstDay}`;
    return `${formatCount(paymentCount, 'payment')} ${periodText}`;
  }
  if (amount === 0) return 'Nothing to hand over';
  return amount > 0 ? 'Left from a handover' : 'Comes off the next handover';
}

/**
 * @param {object} props
 * @param {import('../../services/api/schema').EmployeeCash} props.cash
 * @param {number} [props.waitingCount] Colleagues' handovers that the user can confirm.
 * @param {() => void} [props.onOpenPayments]
 * @param {() => void} props.onOpenHandovers
 */
export function CashCard({ cash, waitingCount = 0, onOpenPayments, onOpenHandovers }) {
  const { formatAmount } = useMoney();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const unsentAmount = useUnsentCashAmount();
  const isOwnCash = cash.employeeId === user?.id;
  const hasUnsentCash = isOwnCash && unsentAmount > 0;
  const canHandOver = isOwnCash && cash.amount > 0 && cash.hasConfirmer;
  const isBlocked = hasUnsentCash || !isOnline;

  const links = [
    hasUnsentCash && {
      icon: 'cloud-upload-outline',
      label: `${formatAmount(unsentAmount)} more is waiting to send`,
      onPress: () => router.navigate('/sync'),
    },
    cash.pendingAmount > 0 && {
      icon: 'time-outline',
      label: `${formatAmount(cash.pendingAmount)} awaits confirmation`,
      onPress: onOpenHandovers,
    },
    waitingCount > 0 && {
      icon: 'checkmark-circle-outline',
      label: `${formatCount(waitingCount, 'handover')} for you to confirm`,
      onPress: () => router.navigate('/money'),
    },
  ].filter(Boolean);

  return (
    <MoneyCard
      label="Cash to hand over"
      amount={formatAmount(cash.amount)}
      caption={describeCash(cash)}
      right={canHandOver ? <HandOverButton amount={cash.amount} disabled={isBlocked} /> : null}
      onPress={onOpenPayments}
    >
      {canHandOver && isBlocked ? (
        <Typography variant="caption" color="onNavyMuted">
          You can hand over once {hasUnsentCash ? 'all cash payments are sent' : 'you’re online'}.
        </Typography>
      ) : null}
      {links.length > 0 ? (
        <View style={styles.links}>
          {links.map((link) => (
            <CardLink key={link.icon} {...link} />
          ))}
        </View>
      ) : null}
    </MoneyCard>
  );
}

function CardLink({ icon, label, onPress }) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress}>
      <Row>
        <Icon name={icon} size={18} color="primary" />
        <Typography flex variant="captionStrong" color="onNavy">
          {label}
        </Typography>
        <Icon name="chevron-forward" size={16} color="onNavyMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's gap and padding.
  links: { marginVertical: -spacing.md },
});
