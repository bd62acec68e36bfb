import { NoOrdersView } from '../orders/NoOrdersView';
import { openNewOrder } from '../orders/orderNavigation';
import { EmptyView } from '../ui/EmptyView';
import { AssignedSection } from './AssignedSection';
import { ReadySection } from './ReadySection';
import { StageSection } from './StageSection';

/** `orders` is null for a user without the orders section. */
export function OrderSections({ orders }) {
  if (!orders) {
    return (
      <EmptyView
        icon="lock-closed-outline"
        title="Orders are hidden"
        message="Ask the workshop’s owner if you need to see them."
      />
    );
  }
  if (!orders.hasOrders) return <NoOrdersView onCreate={openNewOrder} />;
  return (
    <>
      <StageSection openOrders={orders.openOrders} />
      <AssignedSection openOrders={orders.openOrders} />
      <ReadySection openOrders={orders.openOrders} />
    </>
  );
}
