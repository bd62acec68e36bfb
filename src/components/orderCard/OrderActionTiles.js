import { useAccess } from '../../hooks/useAccess';
import { useEmployees } from '../../hooks/useEmployees';
import { useOrderPermissions } from '../../hooks/useOrderPermissions';
import { CallClientTile, useCanChatWithClients } from '../chats/CallClientTile';
import { openOrderChat } from '../chats/chatNavigation';
import { openCamera } from '../photos/photoNavigation';
import { ActionTile } from '../ui/ActionTile';
import { ActionTileRow } from '../ui/ActionTileRow';
import { openOrderCheckIn } from './navigation';

export function OrderActionTiles({ order, onOpenSheet }) {
  const { canEdit, canRecordPayment, canStore } = useOrderPermissions(order);
  const canChat = useAccess().hasSection('chats') && order.number !== null;
  const canCallInApp = useCanChatWithClients() && Boolean(order.client.userId);
  // Prefetched so that Assign also works after the connection drops.
  useEmployees({ enabled: canEdit });

  return (
    <ActionTileRow>
      <ActionTile label="Photo" icon="camera-outline" onPress={() => openCamera(order)} />
      {canRecordPayment ? (
        <ActionTile label="Payment" icon="card-outline" onPress={() => onOpenSheet('payment')} />
      ) : null}
      {canChat ? (
        <ActionTile
          label="Chat"
          icon="chatbubble-outline"
          onPress={() => openOrderChat(order.id)}
        />
      ) : null}
      {canCallInApp || order.client.phone ? <CallClientTile client={order.client} /> : null}
      {canStore ? (
        <ActionTile label="Store" icon="cube-outline" onPress={() => openOrderCheckIn(order)} />
      ) : null}
    </ActionTileRow>
  );
}
