import { useState } from 'react';

import { useClient } from '../../hooks/useClients';
import { useOrder } from '../../hooks/useOrders';
import { ClientStep } from '../orderForm/ClientStep';
import { CheckInForm } from './CheckInForm';
import { LoadingScreen } from '../ui/LoadingScreen';

/** Starts with the client search, unless `orderId` or `clientId` is given. */
export function CheckInScreen({ orderId, clientId }) {
  return orderId ? <OrderCheckIn orderId={orderId} /> : <ClientCheckIn clientId={clientId} />;
}

function OrderCheckIn({ orderId }) {
  const query = useOrder(orderId);
  const order = query.data;
  if (!order) return <LoadingScreen title="Check in" query={query} />;

  return <CheckInForm order={order} client={{ id: order.clientId, name: order.clientName }} />;
}

function ClientCheckIn({ clientId }) {
  const [selectedClient, setSelectedClient] = useState();
  const query = useClient(clientId ?? selectedClient?.id, selectedClient);
  if (!clientId && !selectedClient) {
    return <ClientStep title="Check in" onSelect={setSelectedClient} />;
  }
  if (!query.data) return <LoadingScreen title="Check in" query={query} />;

  return (
    <CheckInForm
      client={query.data}
      onChangeClient={clientId ? undefined : () => setSelectedClient(undefined)}
    />
  );
}
