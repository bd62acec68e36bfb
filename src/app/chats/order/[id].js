import { useLocalSearchParams } from 'expo-router';

import { ChatScreen } from '../../../components/chats/ChatScreen';

export default function OrderChatRoute() {
  const { id } = useLocalSearchParams();
  return <ChatScreen subject={{ kind: 'order', orderId: id }} />;
}
