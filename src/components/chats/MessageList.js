import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useOlderMessages } from '../../hooks/useChats';
import { useThemeColors } from '../../hooks/useThemeColors';
import { PAGE_MARGIN, radius, shadows, spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { MessageRow } from './MessageRow';

// FlashList's `autoscrollToBottomThreshold` stops following when several messages arrive at once.
const SCROLL_ANCHORING = { startRenderingFromBottom: true };
const END_THRESHOLD = 48;

export function MessageList({ chatId, rows, nextCursor, lastSequence, userId, readSequence }) {
  const colors = useThemeColors();
  const listRef = useRef(null);
  const isFollowingRef = useRef(true);
  const scrollOffsetRef = useRef(0);
  const olderMessages = useOlderMessages(chatId);
  // The `lastSequence` at which the user scrolled away from the end; null while at the end.
  const [seenSequence, setSeenSequence] = useState(null);
  const lastMessage = rows.at(-1).message;
  const sendingMessageId = lastMessage.status === 'sending' ? lastMessage.id : null;

  useEffect(() => {
    if (sendingMessageId) listRef.current.scrollToEnd({ animated: false });
  }, [sendingMessageId]);

  function loadOlderPage() {
    if (nextCursor && !olderMessages.isPending) olderMessages.mutate(nextCursor);
  }

  function keepEndVisible() {
    if (isFollowingRef.current)
      listRef.current?.getNativeScrollRef().scrollToEnd({ animated: false });
  }

  function trackScrollPosition({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // New rows and the keyboard also move the end away, so only an upward scroll stops following.
    if (endDistance <= END_THRESHOLD) isFollowingRef.current = true;
    else if (contentOffset.y < scrollOffsetRef.current) isFollowingRef.current = false;
    scrollOffsetRef.current = contentOffset.y;
    setSeenSequence(isFollowingRef.current ? null : (seenSequence ?? lastSequence));
  }

  return (
    <View style={styles.list} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.kind}
        renderItem={({ item }) => (
          <MessageRow {...item} userId={userId} readSequence={readSequence} />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        onContentSizeChange={keepEndVisible}
        onScroll={trackScrollPosition}
        keyboardShouldPersistTaps="handled"
      />
      <View style={styles.pageStatus}>
        {olderMessages.isPending ? (
          <ActivityIndicator accessibilityLabel="Loading earlier messages" color={colors.accent} />
        ) : null}
        {olderMessages.isError ? (
          <Banner
            tone="danger"
            title="Couldn’t load earlier messages"
            actionLabel="Retry"
            onAction={loadOlderPage}
          />
        ) : null}
      </View>
      {seenSequence === null ? null : (
        <IconButton
          icon="chevron-down"
          label="Jump to newest"
          fill="raisedSurface"
          badgeCount={lastSequence - seenSequence}
          style={styles.jumpButton}
          onPress={() => listRef.current.scrollToEnd({ animated: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -PAGE_MARGIN, marginBottom: spacing.xs },
  pageStatus: { position: 'absolute', top: spacing.xs, left: PAGE_MARGIN, right: PAGE_MARGIN },
  jumpButton: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: spacing.sm,
    borderRadius: radius.round,
    ...shadows.floating,
  },
});
