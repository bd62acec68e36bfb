import { router } from 'expo-router';
import { useState } from 'react';

import { useClient } from '../../hooks/useClients';
import { fetchOrder } from '../../services/api/orders';
import { updateOrder } from '../../services/orders/orderWrites';
import { showToast } from '../../stores/toastStore';
import { OrderForm } from './OrderForm';
import { getChangedValues, hasChangedValues, toFormValues } from './orderValues';
import { useOrderForm } from './useOrderForm';

export function EditOrderForm({ order }) {
  // A background refetch must not advance the version past the one that the form shows.
  const [baseOrder, setBaseOrder] = useState(order);
  const { data: client } = useClient(order.clientId, { vehicles: [], ...order.client });
  const initialValues = toFormValues(baseOrder);
  const orderForm = useOrderForm(client, initialValues);
  const { form, guard } = orderForm;

  async function mergeLatestOrder() {
    // A live update can cancel a query refetch, which then resolves with the outdated order.
    const latestOrder = await fetchOrder(order.id);
    const changes = getChangedValues(initialValues, form.getValues());
    setBaseOrder(latestOrder);
    form.reset({ ...toFormValues(latestOrder), ...changes });
  }

  async function handleRejection(error) {
    if (error.code === 'version_conflict') await mergeLatestOrder();
    throw error;
  }

  async function saveChanges(values) {
    if (hasChangedValues(initialValues, values)) {
      await updateOrder(baseOrder, getChangedValues(initialValues, values)).catch(handleRejection);
      showToast('Changes saved');
    }
    guard.allowLeaving();
    router.dismissTo(`/orders/${order.id}`);
  }

  return (
    <OrderForm
      title={order.number ? `Edit order #${order.number}` : 'Edit order'}
      orderForm={orderForm}
      submitLabel="Save changes"
      onSubmit={saveChanges}
    />
  );
}
