import { useLocalSearchParams } from 'expo-router';

import { ChatScreen } from '../../../components/chats/ChatScreen';

export default function ClientChatRoute() {
  const { id } = useLocalSearchParams();
  return <ChatScreen subject={{ kind: 'client', clientId: id }} />;
}
