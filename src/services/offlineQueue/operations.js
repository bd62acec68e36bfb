import { patchClient, patchVehicle, postClient, postVehicle } from '../api/clients';
import { patchOrder, postOrder, postStageEvent } from '../api/orders';
import { postPayment } from '../api/payments';
import { invalidateClients, storeClient, storeClientEntry } from '../clients/clientCache';
import { invalidateOrders, storeOrder, storeOrderEntry } from '../orders/orderCache';

const ORDER_CALLBACKS = {
  onConfirmed: (_entry, order) => storeOrder(order),
  onRejected: invalidateOrders,
};

const CLIENT_UPDATE_CALLBACKS = {
  onConfirmed: (entry) => {
    storeClientEntry(entry);
    // Orders show the client's name and phone, and the vehicle.
    invalidateOrders();
  },
  onRejected: invalidateClients,
};

/** For each entry type: how it is sent, and how its result reaches the query cache. */
export const OPERATIONS = {
  createClient: {
    sendRequest: ({ request }) => postClient(request),
    onConfirmed: (_entry, client) => storeClient(client),
    onRejected: invalidateClients,
  },
  createVehicle: {
    sendRequest: ({ request }) => postVehicle(request),
    onConfirmed: storeClientEntry,
    onRejected: invalidateClients,
  },
  updateClient: {
    sendRequest: ({ clientId, request }) => patchClient(clientId, request),
    ...CLIENT_UPDATE_CALLBACKS,
  },
  updateVehicle: {
    sendRequest: ({ vehicleId, request }) => patchVehicle(vehicleId, request),
    ...CLIENT_UPDATE_CALLBACKS,
  },
  createOrder: { sendRequest: ({ request }) => postOrder(request), ...ORDER_CALLBACKS },
  updateOrder: {
    sendRequest: ({ order, request }) => patchOrder(order.id, request),
    ...ORDER_CALLBACKS,
  },
  changeStage: {
    sendRequest: ({ order, request }) => postStageEvent(order.id, request),
    ...ORDER_CALLBACKS,
  },
  createPayment: {
    sendRequest: ({ request }) => postPayment(request),
    onConfirmed: storeOrderEntry,
    onRejected: invalidateOrders,
  },
};
