import { StyleSheet } from 'react-native';

import { OPEN_STAGES, STAGES } from '../../constants/stages';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { formatCount } from '../../utils/plural';
import { openOrderList } from '../orders/orderNavigation';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { DueCounters } from './DueCounters';

const WORK_STAGES = OPEN_STAGES.filter((stage) => stage !== 'ready');

export function StageSection({ openOrders }) {
  return (
    <Column gap="md">
      <SectionHeader
        title="In the workshop"
        actionLabel="All orders"
        onAction={() => openOrderList('active')}
      />
      <Column gap="sm">
        <Row align="stretch">
          {WORK_STAGES.map((stage) => (
            <StageTile
              key={stage}
              stage={stage}
              orderCount={openOrders.filter((order) => order.stage === stage).length}
            />
          ))}
        </Row>
        <DueCounters openOrders={openOrders} />
      </Column>
    </Column>
  );
}

function StageTile({ stage, orderCount }) {
  const { label, tone } = STAGES[stage];
  const { text, fill } = useThemeColors().tones[tone];
  return (
    <Touchable
      accessibilityLabel={`${label}, ${formatCount(orderCount, 'order')}`}
      onPress={() => openOrderList(stage)}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Typography fit variant="title" color={text} align="center">
        {orderCount}
      </Typography>
      <Typography variant="micro" color={text} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.control,
  },
});
