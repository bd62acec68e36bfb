import { useAccess } from '../../hooks/useAccess';
import { EmptyView } from '../ui/EmptyView';

/** `onCreate` is omitted on a screen that has a floating button for it. */
export function NoOrdersView({ onCreate }) {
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
      onAction={onCreate}
    />
  );
}
