import { StyleSheet, View } from 'react-native';

import { STAGE_SEQUENCE } from '../../constants/stages';
import { useThemeColors } from '../../hooks/useThemeColors';
import { spacing } from '../../theme';
import { formatDateTime, formatRelativeDateTime } from '../../utils/dates';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

const MARKER_SIZE = 36;

const STEPS = {
  received: { title: 'Received', icon: 'enter-outline' },
  inRepair: { title: 'Repair', icon: 'construct-outline' },
  painting: { title: 'Painting', icon: 'color-palette-outline' },
  qualityCheck: { title: 'Quality check', icon: 'shield-checkmark-outline' },
  ready: { title: 'Ready for pickup', icon: 'sparkles-outline' },
  issued: { title: 'Picked up', icon: 'car-sport-outline' },
  cancelled: { title: 'Cancelled', icon: 'close' },
};

const MARKER_PROPS = {
  done: { icon: 'checkmark', color: 'accent', fill: 'primaryTint' },
  current: { color: 'onPrimary', fill: 'primary' },
  upcoming: { color: 'mutedText' },
};

function listStages({ stage, history }) {
  if (stage !== 'cancelled') return STAGE_SEQUENCE;

  const lastStage = history.find((event) => event.to === 'cancelled')?.from;
  return [...STAGE_SEQUENCE.slice(0, STAGE_SEQUENCE.indexOf(lastStage) + 1), 'cancelled'];
}

function getStepStatus(index, currentIndex) {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'upcoming';
}

function describeStepTime({ history, createdAt, dueAt }, stage, status) {
  // After a step back, an upcoming stage has an event that no longer applies.
  if (status === 'upcoming') {
    return stage === 'ready' && dueAt ? `Planned for ${formatRelativeDateTime(dueAt)}` : null;
  }
  if (stage === 'received') return formatDateTime(createdAt);

  const event = history.findLast(({ to }) => to === stage);
  return event ? formatDateTime(event.at) : null;
}

export function StageTimeline({ order }) {
  const stages = listStages(order);

  return (
    <Card gap="none">
      {stages.map((stage, index) => (
        <TimelineStep
          key={stage}
          order={order}
          stage={stage}
          status={getStepStatus(index, stages.indexOf(order.stage))}
          isLast={index === stages.length - 1}
        />
      ))}
    </Card>
  );
}

function TimelineStep({ order, stage, status, isLast }) {
  const colors = useThemeColors();
  const { title, icon } = STEPS[stage];
  const time = describeStepTime(order, stage, status);
  const connectorColor = status === 'done' ? colors.primary : colors.border;

  return (
    <Row
      accessible
      accessibilityLabel={[title, status, time].filter(Boolean).join(', ')}
      gap="md"
      align="stretch"
    >
      <Column align="center">
        <IconCircle icon={icon} size={MARKER_SIZE} {...MARKER_PROPS[status]} />
        {isLast ? null : <View style={[styles.connector, { backgroundColor: connectorColor }]} />}
      </Column>
      <Column flex justify="center" style={styles.text}>
        <Typography
          variant={status === 'current' ? 'bodyStrong' : 'body'}
          color={status === 'upcoming' ? 'mutedText' : 'text'}
        >
          {title}
        </Typography>
        {time ? (
          <Typography variant="caption" color="mutedText">
            {time}
          </Typography>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flexGrow: 1, width: 2, minHeight: spacing.lg },
  text: { alignSelf: 'flex-start', minHeight: MARKER_SIZE },
});
