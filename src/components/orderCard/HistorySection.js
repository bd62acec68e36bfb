import { StyleSheet, View } from 'react-native';

import { useMoney } from '../../hooks/useMoney';
import { useActiveEntries } from '../../hooks/useQueueEntries';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { formatRelativeDateTime } from '../../utils/dates';
import { PendingPill } from '../orders/PendingPill';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusPill } from '../ui/StatusPill';
import { Typography } from '../ui/Typography';
import { describeEvent } from './historyText';

export function HistorySection({ order }) {
  const queuedIds = useActiveEntries().map((entry) => entry.id);
  const flaggedIds = order.payments.filter((payment) => payment.hasConflict).map(({ id }) => id);
  const events = [...order.history].reverse();

  return (
    <>
      <SectionHeader title="History" />
      <Card gap="none" testID="order-history">
        {events.map((event, index) => (
          <HistoryRow
            key={event.id}
            event={event}
            isNewest={index === 0}
            isOldest={index === events.length - 1}
            isPending={order.number === null || queuedIds.includes(event.id)}
            isFlagged={flaggedIds.includes(event.id)}
          />
        ))}
      </Card>
    </>
  );
}

function HistoryRow({ event, isNewest, isOldest, isPending, isFlagged }) {
  const colors = useThemeColors();
  const { formatAmount } = useMoney();

  return (
    <Row accessible gap="md" align="stretch">
      <Column align="center">
        <View
          style={[
            styles.marker,
            { backgroundColor: isNewest ? colors.primary : colors.switchTrack },
          ]}
        />
        {isOldest ? null : <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </Column>
      <Column flex gap="xxs" align="flex-start" style={!isOldest && styles.spaced}>
        <Typography variant="bodyMedium">{describeEvent(event, formatAmount)}</Typography>
        <Typography variant="caption" color="mutedText">
          {event.userName} · {formatRelativeDateTime(event.at)}
        </Typography>
        {isPending ? <PendingPill /> : null}
        {isFlagged ? <StatusPill tone="danger" icon="flag-outline" label="Needs checking" /> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { width: 10, height: 10, marginVertical: 5, borderRadius: radius.round },
  connector: { flex: 1, width: 2, borderRadius: radius.round },
  spaced: { paddingBottom: spacing.lg },
});
