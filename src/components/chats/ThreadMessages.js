import { ScrollView } from 'react-native';

import { useReadReceipts } from '../../hooks/useChatPresence';
import { useChatHistory, usePendingMessages } from '../../hooks/useChats';
import { useSocketStatus } from '../../hooks/useSocketStatus';
import { Banner } from '../ui/Banner';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { MessageList } from './MessageList';
import { buildMessageRows, getRecipientReadSequence } from './messageRows';
import { ThreadSkeleton } from './ThreadSkeleton';

const CLIENT_HINT = 'Ask a question, or send a photo of your wheels.';
const STAFF_HINTS = {
  order: 'Discuss this order with the team. The client can’t see this chat.',
  team: 'Write the first message to your colleagues.',
  client: 'The client, the owner and managers see what you write here.',
};

export function ThreadMessages({ chat, user }) {
  const query = useChatHistory(chat.id);
  const pendingMessages = usePendingMessages(chat.id);
  const isConnected = useSocketStatus() === 'connected';
  const storedMessages = query.data?.messages ?? [];
  const rows = buildMessageRows(storedMessages, pendingMessages);
  const lastSequence = storedMessages.at(-1)?.sequence ?? 0;
  const lastReadSequence = chat.members.find(({ id }) => id === user.id)?.lastReadSequence ?? 0;
  const lastIncomingMessage = storedMessages.findLast(({ senderId }) => senderId !== user.id);
  useReadReceipts(chat.id, { lastSequence: lastIncomingMessage?.sequence ?? 0, lastReadSequence });

  if (rows.length === 0) {
    const hint = user.role === 'client' ? CLIENT_HINT : STAFF_HINTS[chat.kind];
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <QueryView query={query} skeleton={<ThreadSkeleton />}>
          {() => <EmptyView icon="chatbubbles-outline" title="No messages yet" message={hint} />}
        </QueryView>
      </ScrollView>
    );
  }

  return (
    <>
      {query.isError && isConnected ? (
        <Banner
          tone="danger"
          title="Some messages couldn’t be loaded"
          actionLabel="Retry"
          onAction={() => query.refetch()}
        />
      ) : null}
      <MessageList
        key={query.data?.generation}
        chatId={chat.id}
        rows={rows}
        nextCursor={query.data?.nextCursor}
        lastSequence={lastSequence}
        userId={user.id}
        readSequence={getRecipientReadSequence(chat, user.id)}
      />
    </>
  );
}
