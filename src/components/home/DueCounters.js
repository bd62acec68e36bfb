import { StyleSheet } from 'react-native';

import { DUE_STATUS_LABELS } from '../../constants/orderViews';
import { useNow } from '../../hooks/useNow';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { countDueOrders, DUE_STATUSES } from '../../utils/dueDates';
import { formatCount } from '../../utils/plural';
import { DUE_STATUS_APPEARANCES } from '../orders/DuePill';
import { openOrderList } from '../orders/orderNavigation';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export function DueCounters({ openOrders }) {
  const orderCounts = countDueOrders(openOrders, useNow());
  if (DUE_STATUSES.every((status) => orderCounts[status] === 0)) return null;

  return (
    <Row align="stretch">
      {DUE_STATUSES.map((status) => (
        <DueCounter key={status} status={status} orderCount={orderCounts[status]} />
      ))}
    </Row>
  );
}

function DueCounter({ status, orderCount }) {
  const label = DUE_STATUS_LABELS[status];
  const { tone, icon } = DUE_STATUS_APPEARANCES[status];
  const { text, fill } = useThemeColors().tones[orderCount > 0 ? tone : 'neutral'];
  return (
    <Touchable
      accessibilityLabel={`${label}, ${formatCount(orderCount, 'order')}`}
      onPress={() => openOrderList(status)}
      style={[styles.counter, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={18} color={text} />
      <Typography flex variant="captionStrong" color={text}>
        {label}
      </Typography>
      <Typography variant="heading" color={text}>
        {orderCount}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});
