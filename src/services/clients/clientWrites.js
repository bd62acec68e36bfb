import { randomUUID } from 'expo-crypto';

import { submitEntry } from '../offlineQueue';

/** @returns {Promise<import('../api/schema').ClientResponse>} */
export async function createClient({ name, phone, email }) {
  const request = { id: randomUUID(), name, phone, email };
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
