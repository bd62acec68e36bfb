import * as Clipboard from 'expo-clipboard';
import { Pressable, StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { showToast } from '../../stores/toastStore';
import { fontFamily, radius, spacing } from '../../theme';
import { CallMessage } from '../calls/CallMessage';
import { AttachmentContent } from '../chatMedia/AttachmentContent';
import { Typography } from '../ui/Typography';
import { formatMessageTime } from './chatText';

const PENDING_LABELS = { sending: 'Sending', failed: 'Not sent' };

function describeDelivery({ status, sequence }, readSequence) {
  if (status) return PENDING_LABELS[status];
  return sequence <= readSequence ? 'Read' : 'Sent';
}

function getCopyProps(text) {
  async function copyText() {
    await Clipboard.setStringAsync(text);
    showToast('Message copied');
  }

  return {
    accessibilityActions: [{ name: 'copy', label: 'Copy' }],
    onAccessibilityAction: copyText,
    onLongPress: copyText,
  };
}

export function MessageBubble({ message, isOwn, showsSender, readSequence }) {
  const colors = useThemeColors();
  const isText = message.kind === 'text';
  const isVisual = message.kind === 'photo' || message.kind === 'video';
  const Container = isText ? Pressable : View;
  const time = formatMessageTime(message);
  const sideStyle = isOwn
    ? [styles.own, { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint }]
    : [styles.incoming, { backgroundColor: colors.surface, borderColor: colors.border }];

  return (
    <Container
      testID="message"
      style={[styles.bubble, isVisual && styles.visualBubble, sideStyle]}
      {...(isText && getCopyProps(message.text))}
    >
      {showsSender ? (
        <Typography
          variant="captionStrong"
          color="accent"
          numberOfLines={1}
          style={isVisual && styles.visualCaption}
        >
          {message.senderName}
        </Typography>
      ) : null}
      <MessageContent message={message} isOwn={isOwn} />
      <Typography
        variant="micro"
        color="mutedText"
        align="right"
        style={[styles.time, isVisual && styles.visualCaption]}
      >
        {isOwn && !message.call ? `${time} · ${describeDelivery(message, readSequence)}` : time}
      </Typography>
    </Container>
  );
}

function MessageContent({ message, isOwn }) {
  if (message.call) return <CallMessage message={message} isOwn={isOwn} />;
  if (message.attachment || message.file) return <AttachmentContent message={message} />;
  return <Typography>{message.text}</Typography>;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  visualBubble: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  visualCaption: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  time: { fontFamily: fontFamily.regular },
});
