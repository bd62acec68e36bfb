import { patchClient, patchVehicle, postClient, postVehicle } from '../api/clients';
import { patchOrder, postOrder, postStageEvent } from '../api/orders';
import { postPayment } from '../api/payments';
import { deletePhoto, postPhoto } from '../api/photos';
import { invalidateClients, storeClient, storeClientEntry } from '../clients/clientCache';
import { cacheUploadedImage, deleteStoredFile } from '../media/mediaStorage';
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

async function uploadPhoto({ order, request, preview }) {
  const photo = await postPhoto(order.id, request, preview.photo.fileName);
  await cacheUploadedImage(photo, preview.photo.fileName);
  return photo;
}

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
  uploadPhoto: {
    lane: 'uploads',
    sendRequest: uploadPhoto,
    onConfirmed: (entry, photo) => storeOrderEntry({ ...entry, preview: { photo } }),
    onRejected: invalidateOrders,
    onRemoved: ({ preview }) => deleteStoredFile(preview.photo.fileName),
  },
  deletePhoto: {
    // The same lane, so that it cannot overtake the photo's own upload.
    lane: 'uploads',
    sendRequest: ({ request }) => deletePhoto(request.photoId),
    onConfirmed: storeOrderEntry,
    onRejected: invalidateOrders,
  },
};
