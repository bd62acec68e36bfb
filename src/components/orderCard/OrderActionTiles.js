import { useEmployees } from '../../hooks/useEmployees';
import { useOrderPermissions } from '../../hooks/useOrderPermissions';
import { openDialer } from '../../services/contactLinks';
import { openCamera } from '../photos/photoNavigation';
import { ActionTile } from '../ui/ActionTile';
import { ActionTileRow } from '../ui/ActionTileRow';
import { openOrderCheckIn } from './navigation';

export function OrderActionTiles({ order, onOpenSheet }) {
  const { canEdit, canRecordPayment, canStore } = useOrderPermissions(order);
  // Prefetched so that Assign also works after the connection drops.
  useEmployees({ enabled: canEdit });

  const tiles = [
    { label: 'Photo', icon: 'camera-outline', onPress: () => openCamera(order) },
    canRecordPayment && {
      label: 'Payment',
      icon: 'card-outline',
      onPress: () => onOpenSheet('payment'),
    },
    order.clientPhone && {
      label: 'Call',
      icon: 'call-outline',
      onPress: () => openDialer(order.clientPhone),
    },
    canEdit && {
      label: 'Assign',
      icon: 'person-add-outline',
      onPress: () => onOpenSheet('assign'),
    },
    canStore && { label: 'Store', icon: 'cube-outline', onPress: () => openOrderCheckIn(order) },
  ].filter(Boolean);

  return (
    <ActionTileRow>
      {tiles.map((tile) => (
        <ActionTile key={tile.label} {...tile} />
      ))}
    </ActionTileRow>
  );
}
