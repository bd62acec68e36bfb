import { useAccess } from '../../hooks/useAccess';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useSocketStatus } from '../../hooks/useSocketStatus';
import { startCall } from '../../services/calls';
import { getOrCreateChat } from '../../services/chats/chatCache';
import { openDialer } from '../../services/contactLinks';
import { reportUnlessApiError } from '../../services/crashReports';
import { showToast } from '../../stores/toastStore';
import { ActionTile } from '../ui/ActionTile';

/** Resolves to null unless both the user and the client are members of the client's chat. */
async function findSharedChat({ id, userId }) {
  const chat = await getOrCreateChat({ kind: 'client', clientId: id }).catch(reportUnlessApiError);
  return chat?.memberIds.includes(userId) ? chat : null;
}

export function useCanChatWithClients() {
  const { isManager, hasSection } = useAccess();
  return isManager && hasSection('chats');
}

/** Calls in the app where that can reach the client, and opens the dialer otherwise. */
export function CallClientTile({ client }) {
  const canChat = useCanChatWithClients();
  const isConnected = useSocketStatus() === 'connected';
  const { isPending, runAction } = usePendingAction(async () => {
    const chat = canChat && isConnected && client.userId ? await findSharedChat(client) : null;
    if (chat) startCall({ chatId: chat.id, title: chat.title, isVideo: false });
    else if (client.phone) openDialer(client.phone);
    else
      showToast('The client has no phone number and can’t be reached in the app now', {
        tone: 'warning',
      });
  });

  return (
    <ActionTile
      icon="call-outline"
      label="Call"
      accessibilityLabel="Call the client"
      disabled={isPending}
      onPress={runAction}
    />
  );
}
