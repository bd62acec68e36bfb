import { router } from 'expo-router';
import { useState } from 'react';

import { useClient } from '../../hooks/useClients';
import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { createOrder } from '../../services/orders/orderWrites';
import { showToast } from '../../stores/toastStore';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { ClientStep } from './ClientStep';
import { OrderForm } from './OrderForm';
import { createInitialValues, getClientValues } from './orderValues';
import { useOrderForm } from './useOrderForm';

/** With `appointmentId`, saving converts that appointment, and the client cannot be changed. */
export function NewOrderForm({ initialClient, appointmentId, prefilledValues }) {
  const { branch } = useCurrentBranch();
  const [selectedClient, setSelectedClient] = useState(initialClient);
  const [isChangingClient, setIsChangingClient] = useState(false);
  const { data: client } = useClient(selectedClient.id, selectedClient);
  const orderForm = useOrderForm(client, {
    ...createInitialValues(selectedClient, branch?.id),
    ...prefilledValues,
  });
  const { form, guard } = orderForm;

  function changeClient(nextClient) {
    setIsChangingClient(false);
    if (nextClient.id === client.id) return;

    const values = form.getValues();
    const clientValues = getClientValues(nextClient);
    // Once services are added, their quantities depend on the wheels that were entered.
    const { wheelCount, diameter } = values.lines.length > 0 ? values : clientValues;
    setSelectedClient(nextClient);
    form.reset({ ...values, ...clientValues, wheelCount, diameter });
  }

  function selectOwner(owner, vehicle) {
    changeClient(owner);
    form.setValue('vehicle', vehicle);
  }

  async function saveOrder(values) {
    const order = await createOrder(client, values, appointmentId);
    guard.allowLeaving();
    router.replace(`/orders/${order.id}`);
    showToast(order.number ? 'Order saved' : 'Order saved on this phone');
  }

  if (isChangingClient) {
    return (
      <>
        <ClientStep onSelect={changeClient} onBack={() => setIsChangingClient(false)} />
        <DiscardChangesSheet guard={guard} />
      </>
    );
  }
  return (
    <OrderForm
      title="New order"
      orderForm={orderForm}
      submitLabel="Save order"
      onSubmit={saveOrder}
      onChangeClient={appointmentId ? undefined : () => setIsChangingClient(true)}
      onSelectOwner={appointmentId ? undefined : selectOwner}
    />
  );
}
