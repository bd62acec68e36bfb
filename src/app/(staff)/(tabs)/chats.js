import { ChatList } from '../../../components/chats/ChatList';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function ChatsTab() {
  return (
    <AccessGuard section="chats">
      <ChatList />
    </AccessGuard>
  );
}
