import { router } from 'expo-router';

import { useAccess } from '../../hooks/useAccess';
import { openDialer, openEmailComposer } from '../../services/contactLinks';
import { showToast } from '../../stores/toastStore';
import { useCanChatWithClients } from '../chats/CallClientTile';
import { openClientChat } from '../chats/chatNavigation';
import { ActionTile } from '../ui/ActionTile';
import { ActionTileRow } from '../ui/ActionTileRow';

export function ClientActionTiles({ client: { id, phone, email, userId }, onInvite }) {
  const { isManager, hasSection } = useAccess();
  const canChat = useCanChatWithClients();

  function suggestInvite() {
    showToast('This client doesn’t have the app yet', {
      tone: 'info',
      action: { label: 'Invite', onPress: onInvite },
    });
  }
  return (
    <ActionTileRow>
      {isManager && hasSection('orders') ? (
        <ActionTile
          icon="add-circle-outline"
          label="New order"
          onPress={() => router.navigate({ pathname: '/orders/new', params: { clientId: id } })}
        />
      ) : null}
      {canChat ? (
        <ActionTile
          icon="chatbubble-outline"
          label="Chat"
          onPress={userId ? () => openClientChat(id) : suggestInvite}
        />
      ) : null}
      {phone ? (
        <ActionTile icon="call-outline" label="Call" onPress={() => openDialer(phone)} />
      ) : null}
      {email ? (
        <ActionTile icon="mail-outline" label="E-mail" onPress={() => openEmailComposer(email)} />
      ) : null}
      {isManager && !userId ? (
        <ActionTile
          icon="phone-portrait-outline"
          label="Invite"
          accessibilityLabel="Invite to the app"
          onPress={onInvite}
        />
      ) : null}
    </ActionTileRow>
  );
}
