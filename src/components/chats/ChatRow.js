import { StyleSheet, View } from 'react-native';

import { useDraft, usePendingMessages } from '../../hooks/useChats';
import { useSession } from '../../hooks/useSession';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { formatBadgeCount } from '../ui/CountIndicator';
import { IconCircle } from '../ui/IconCircle';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { openChat } from './chatNavigation';
import { describeContent, describeMessage, formatActivityTime } from './chatText';

const AVATAR_SIZE = 48;

function usePreview(chat) {
  const { user } = useSession();
  const draft = useDraft(chat.id).trim();
  const pendingMessages = usePendingMessages(chat.id);
  const failedMessage = pendingMessages.find(({ status }) => status === 'failed');
  const color = chat.unreadCount > 0 ? 'text' : 'mutedText';

  if (failedMessage)
    return { text: `Not sent: ${describeContent(failedMessage)}`, color: 'danger' };
  if (draft) return { text: `Draft: ${draft}`, color: 'accent' };
  if (pendingMessages.length > 0) {
    return { text: `Sending: ${describeContent(pendingMessages.at(-1))}`, color };
  }
  if (!chat.lastMessage) return { text: 'No messages yet', color };
  return { text: describeMessage(chat.lastMessage, chat, user?.id), color };
}

export function ChatRow({ chat }) {
  const colors = useThemeColors();
  const preview = usePreview(chat);
  const { id, lastMessage, unreadCount } = chat;
  const title = [chat.title, chat.subtitle].filter(Boolean).join(' · ');
  const time = lastMessage && formatActivityTime(lastMessage);
  const labelParts = [title, unreadCount > 0 && `${unreadCount} unread`, preview.text, time];

  return (
    <Card
      padding="md"
      testID="chat-row"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => openChat(id)}
    >
      <Row gap="md">
        <ChatAvatar chat={chat} />
        <Column flex gap="xs">
          <Row>
            <Typography flex variant="bodyStrong" numberOfLines={1}>
              {title}
            </Typography>
            <Typography variant="caption" color={unreadCount > 0 ? 'accent' : 'mutedText'}>
              {time}
            </Typography>
          </Row>
          <Row>
            <Typography flex variant="caption" color={preview.color} numberOfLines={1}>
              {preview.text}
            </Typography>
            {unreadCount > 0 ? (
              <View style={[styles.unreadCount, { backgroundColor: colors.primary }]}>
                <Typography variant="label" color="onPrimary" align="center">
                  {formatBadgeCount(unreadCount)}
                </Typography>
              </View>
            ) : null}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function ChatAvatar({ chat: { kind, title, branchId, memberIds } }) {
  if (kind === 'order') return <IconCircle icon="disc-outline" tone="info" size={AVATAR_SIZE} />;

  const isGroup = kind === 'team' && (Boolean(branchId) || memberIds.length > 2);
  if (isGroup) return <IconCircle icon="people-outline" tone="violet" size={AVATAR_SIZE} />;
  return <InitialsAvatar name={title} size={AVATAR_SIZE} />;
}

const styles = StyleSheet.create({
  unreadCount: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radius.round,
  },
});
