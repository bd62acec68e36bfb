import { useAccess } from '../../hooks/useAccess';
import { EmptyView } from '../ui/EmptyView';
import { openNewOrder } from './orderNavigation';

export function NoOrdersView() {
  const { isManager } = useAccess();
  if (!isManager) {
    return <EmptyView title="No orders yet" message="Orders assigned to you will appear here." />;
  }
  return (
    <EmptyView
      title="No orders yet"
      message="Take in your first set of wheels and follow it to pickup."
      actionLabel="Create order"
      actionIcon="add"
      onAction={openNewOrder}
    />
  );
}
