import { StyleSheet } from 'react-native';

import { formatCallDuration } from '../../utils/calls';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

const OUTGOING_OUTCOMES = {
  missed: 'No answer',
  busy: 'Busy',
  declined: 'Declined',
  failed: 'Call failed',
};
const INCOMING_OUTCOMES = { ...OUTGOING_OUTCOMES, missed: 'Missed', busy: 'Missed' };

/** The inside of the bubble that a call leaves in its chat. */
export function CallMessage({ message, isOwn }) {
  const { isVideo, outcome, durationSeconds } = message.call;
  const isCompleted = outcome === 'completed';
  const outcomeTexts = isOwn ? OUTGOING_OUTCOMES : INCOMING_OUTCOMES;
  const direction = isOwn ? 'Outgoing' : 'Incoming';

  return (
    <Row gap="md">
      <IconCircle
        icon={isVideo ? 'videocam' : 'call'}
        size={36}
        tone={isCompleted ? 'success' : 'danger'}
      />
      <Column style={styles.text}>
        <Typography variant="bodyStrong">{`${direction} ${isVideo ? 'video call' : 'call'}`}</Typography>
        <Typography variant="caption" color="mutedText">
          {isCompleted ? formatCallDuration(durationSeconds) : outcomeTexts[outcome]}
        </Typography>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
