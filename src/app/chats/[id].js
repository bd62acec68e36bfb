import { useLocalSearchParams } from 'expo-router';

import { ChatScreen } from '../../components/chats/ChatScreen';

export default function ChatRoute() {
  return <ChatScreen chatId={useLocalSearchParams().id} />;
}
