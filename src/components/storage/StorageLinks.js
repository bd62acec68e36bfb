import { useAccess } from '../../hooks/useAccess';
import { openClient } from '../clients/clientNavigation';
import { openOrder } from '../orders/orderNavigation';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function StorageLinks({ item, onChangeLocation }) {
  const { isManager, hasSection } = useAccess();
  const canOpenOrder = Boolean(item.orderId) && isManager && hasSection('orders');

  return (
    <ListCard>
      <ListRow
        title={item.clientName}
        leading={<InitialsAvatar name={item.clientName} size={40} />}
        onPress={hasSection('clients') ? () => openClient({ id: item.clientId }) : undefined}
      />
      {canOpenOrder ? (
        <ListRow
          title="Open the order"
          icon="disc-outline"
          onPress={() => openOrder({ id: item.orderId })}
        />
      ) : null}
      {onChangeLocation ? (
        <ListRow title="Change location" icon="swap-horizontal" onPress={onChangeLocation} />
      ) : null}
    </ListCard>
  );
}
