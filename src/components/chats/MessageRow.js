import { StyleSheet, View } from 'react-native';

import { deletePendingMessage, retryMessage } from '../../services/chats/chatSession';
import { needsUpload } from '../../services/chats/Outbox';
import { PAGE_MARGIN, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';
import { formatMessageDay } from './chatText';
import { MessageBubble } from './MessageBubble';

export function MessageRow({ message, startsDay, startsGroup, userId, readSequence }) {
  const isOwn = message.senderId === userId;

  return (
    <View style={[styles.row, startsGroup && styles.groupStart]}>
      {startsDay ? (
        <Typography
          variant="caption"
          color="mutedText"
          align="center"
          accessibilityRole="header"
          style={styles.day}
        >
          {formatMessageDay(message)}
        </Typography>
      ) : null}
      <MessageBubble
        message={message}
        isOwn={isOwn}
        showsSender={startsGroup && !isOwn}
        readSequence={readSequence}
      />
      {message.status === 'failed' ? <FailureActions message={message} /> : null}
      {message.status === 'sending' && needsUpload(message) ? (
        <Row justify="flex-end">
          <TextButton
            label="Cancel sending"
            icon="close"
            color="mutedText"
            onPress={() => deletePendingMessage(message.id)}
          />
        </Row>
      ) : null}
    </View>
  );
}

function FailureActions({ message: { id, errorCode } }) {
  return (
    <View style={styles.failure}>
      <Typography variant="caption" color="danger" align="right" accessibilityRole="alert">
        {getErrorMessage({ code: errorCode })}
      </Typography>
      <Row gap="xl" justify="flex-end">
        <TextButton
          label="Delete"
          icon="trash-outline"
          color="mutedText"
          onPress={() => deletePendingMessage(id)}
        />
        <TextButton label="Retry" icon="refresh" onPress={() => retryMessage(id)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.xs },
  groupStart: { paddingTop: spacing.sm },
  day: { paddingBottom: spacing.md },
  failure: { paddingTop: spacing.xs },
});
