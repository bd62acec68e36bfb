import { useLocalSearchParams } from 'expo-router';

import { useChatHistory, usePendingMessages } from '../../hooks/useChats';
import { useSession } from '../../hooks/useSession';
import { getMessageMedia } from '../../services/chatMedia/attachments';
import { formatMessageDay, formatMessageTime } from '../chats/chatText';
import { mergeMessages } from '../chats/messageRows';
import { ImagePage } from '../media/ImagePage';
import { MediaHeader } from '../media/MediaHeader';
import { MediaSkeleton } from '../media/MediaSkeleton';
import { MediaViewer } from '../media/MediaViewer';
import { VideoPage } from '../media/VideoPage';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { navigateBack, ScreenHeader } from '../ui/ScreenHeader';

function selectVisualMessages(storedMessages, pendingMessages) {
  const messages = mergeMessages(storedMessages, pendingMessages);
  return messages.filter(({ kind }) => kind === 'photo' || kind === 'video');
}

function renderPage(message, pageProps) {
  const media = getMessageMedia(message);
  if (message.kind === 'video') return <VideoPage media={media} {...pageProps} />;
  return <ImagePage media={media} label="Photo" {...pageProps} />;
}

/** Pages through the photos and videos of a chat's loaded history. */
export function ChatMediaScreen() {
  const { chatId, messageId } = useLocalSearchParams();
  const userId = useSession().user?.id;
  const query = useChatHistory(chatId);
  const messages = selectVisualMessages(query.data?.messages ?? [], usePendingMessages(chatId));

  if (messages.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Photos and videos" />}>
        <QueryView query={query} skeleton={<MediaSkeleton />}>
          {() => (
            <EmptyView
              icon="images-outline"
              title="No photos or videos"
              message="Go back to the chat to send one, or scroll up there for older ones."
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <MediaViewer
      items={messages}
      initialId={messageId}
      renderPage={renderPage}
      renderHeader={(message) => (
        <MediaHeader
          title={message.senderId === userId ? 'You' : message.senderName}
          subtitle={`${formatMessageDay(message)}, ${formatMessageTime(message)}`}
          onClose={navigateBack}
        />
      )}
    />
  );
}
