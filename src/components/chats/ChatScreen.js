import { useChat, useChatId } from '../../hooks/useChats';
import { useSession } from '../../hooks/useSession';
import { AccessGuard } from '../shell/AccessGuard';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TabHeader } from '../ui/TabHeader';
import { Thread } from './Thread';
import { ThreadSkeleton } from './ThreadSkeleton';

/**
 * Shows the chat with `chatId`, or the chat of `subject`.
 * @param {{chatId?: string, subject?: {kind: string, orderId?: string, clientId?: string}, isTab?: boolean}} props
 */
export function ChatScreen({ chatId, subject, isTab = false }) {
  const { user } = useSession();
  if (!user) return null;

  return (
    <AccessGuard key={user.id} section="chats">
      {subject ? (
        <ChatBySubject subject={subject} user={user} isTab={isTab} />
      ) : (
        <ChatById chatId={chatId} user={user} isTab={isTab} />
      )}
    </AccessGuard>
  );
}

function ChatBySubject({ subject, user, isTab }) {
  const query = useChatId(subject);
  if (!query.data) return <ChatFallback query={query} isTab={isTab} />;
  return <ChatById chatId={query.data} user={user} isTab={isTab} />;
}

function isNotFound(query) {
  return query.error?.status === 404;
}

function ChatById({ chatId, user, isTab }) {
  const query = useChat(chatId);
  // A former member's cached copy is hidden.
  if (!query.data || isNotFound(query)) return <ChatFallback query={query} isTab={isTab} />;
  return <Thread key={chatId} chat={query.data} user={user} isTab={isTab} />;
}

function ChatFallback({ query, isTab }) {
  return (
    <Screen header={isTab ? <TabHeader title="Chat" /> : <ScreenHeader title="Chat" />}>
      {isNotFound(query) ? (
        <EmptyView
          icon="lock-closed-outline"
          title="You’re not in this chat"
          message="Only its members can read it."
        />
      ) : (
        <QueryView query={query} skeleton={<ThreadSkeleton />} />
      )}
    </Screen>
  );
}
