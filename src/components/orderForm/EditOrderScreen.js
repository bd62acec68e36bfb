import { router } from 'expo-router';

import { useOrder } from '../../hooks/useOrders';
import { isOrderOpen } from '../../utils/orderRules';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { EditOrderForm } from './EditOrderForm';

export function EditOrderScreen({ orderId }) {
  const orderQuery = useOrder(orderId);

  if (orderQuery.data && isOrderOpen(orderQuery.data)) {
    return <EditOrderForm order={orderQuery.data} />;
  }
  return (
    <Screen header={<ScreenHeader title="Edit order" />}>
      <QueryView query={orderQuery}>
        {() => (
          <EmptyView
            icon="lock-closed-outline"
            title="This order can’t be edited"
            message="Issued and cancelled orders are final."
            actionLabel="Open the order"
            onAction={() => router.dismissTo(`/orders/${orderId}`)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
