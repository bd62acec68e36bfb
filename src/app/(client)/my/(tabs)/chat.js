import { ChatScreen } from '../../../../components/chats/ChatScreen';

export default function ClientChatTab() {
  return <ChatScreen isTab subject={{ kind: 'client' }} />;
}
