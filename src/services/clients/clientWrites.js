import { randomUUID } from 'expo-crypto';

import { getChangedFields } from '../../utils/changedFields';
import { submitEntry } from '../offlineQueue';
import { checkContactsOffline } from './clientLookup';

/** @returns {Promise<import('../api/schema').ClientResponse>} */
export async function createClient({ name, phone, email }) {
  const request = { id: randomUUID(), name, phone, email };
  checkContactsOffline(request.id, request);
  const client = {
    ...request,
    userId: null,
    balance: 0,
    loyaltyPoints: 0,
    orderCount: 0,
    orderDefaults: null,
    vehicles: [],
  };
  const savedClient = await submitEntry({
    id: client.id,
    type: 'createClient',
    request,
    preview: { client },
  });
  return savedClient ?? client;
}

/** @returns {Promise<import('../api/schema').VehicleResponse>} */
export async function createVehicle(client, { make, plate }) {
  const vehicle = { id: randomUUID(), clientId: client.id, make, plate };
  await submitEntry({
    id: vehicle.id,
    type: 'createVehicle',
    request: vehicle,
    dependencyIds: [client.id],
    preview: { clientName: client.name },
  });
  return vehicle;
}

async function submitUpdate(client, fields) {
  if (Object.keys(fields.request).length === 0) return;

  await submitEntry({
    ...fields,
    id: randomUUID(),
    clientId: client.id,
    dependencyIds: [client.id, fields.vehicleId].filter(Boolean),
    preview: { clientName: client.name },
  });
}

export async function updateClient(client, { name, phone, email }) {
  const request = getChangedFields(client, { name, phone, email });
  checkContactsOffline(client.id, request);
  await submitUpdate(client, { type: 'updateClient', request });
}

/** @returns {Promise<import('../api/schema').VehicleResponse>} */
export async function updateVehicle(client, vehicle, { make, plate }) {
  const request = getChangedFields(vehicle, { make, plate });
  await submitUpdate(client, { type: 'updateVehicle', vehicleId: vehicle.id, request });
  return { ...vehicle, ...request };
}

/** Records a payment without an order: it settles the oldest debt, and the rest is prepayment. */
export function recordClientPayment(client, { branchId, amount, method }) {
  const id = randomUUID();
  return submitEntry({
    id,
    type: 'createPayment',
    request: { id, branchId, clientId: client.id, amount, method, at: new Date().toISOString() },
    dependencyIds: [client.id],
    preview: { clientName: client.name },
  });
}
