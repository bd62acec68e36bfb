import { router } from 'expo-router';

import { getMessageMedia } from '../../services/chatMedia/attachments';
import { MediaTile } from './MediaTile';
import { VoiceMessage } from './VoiceMessage';

/** The inside of a photo, video or voice bubble. */
export function AttachmentContent({ message }) {
  const media = getMessageMedia(message);
  if (message.kind === 'voice') return <VoiceMessage media={media} />;

  const params = { chatId: message.chatId, messageId: message.id };
  return (
    <MediaTile
      media={media}
      isVideo={message.kind === 'video'}
      hasFailed={message.status === 'failed'}
      onPress={() => router.navigate({ pathname: '/chat-media', params })}
    />
  );
}
