import { startCall } from '../../services/calls';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

export function CallButtons({ chat }) {
  const callChat = (isVideo) => startCall({ chatId: chat.id, title: chat.title, isVideo });
  return (
    <Row>
      <IconButton icon="call-outline" label="Audio call" onPress={() => callChat(false)} />
      <IconButton icon="videocam-outline" label="Video call" onPress={() => callChat(true)} />
    </Row>
  );
}
