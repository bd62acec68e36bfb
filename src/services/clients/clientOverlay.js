import { isOrderOpen } from '../../utils/orderRules';
import { matchesSearch } from '../../utils/search';

function addVehicle(client, { request }) {
  if (client.vehicles.some((vehicle) => vehicle.id === request.id)) return client;
  return { ...client, vehicles: [...client.vehicles, request] };
}

function changeVehicle(client, { vehicleId, request }) {
  const vehicles = client.vehicles.map((vehicle) =>
    vehicle.id === vehicleId ? { ...vehicle, ...request } : vehicle,
  );
  return { ...client, vehicles };
}

const CLIENT_REDUCERS = {
  createClient: (client) => client,
  updateClient: (client, { request }) => ({ ...client, ...request }),
  createVehicle: addVehicle,
  updateVehicle: changeVehicle,
};

export function getEntryClientId({ type, id, clientId, request }) {
  if (type === 'createClient') return id;
  return type === 'createVehicle' ? request.clientId : clientId;
}

function isClientEntry(entry, client) {
  return entry.type in CLIENT_REDUCERS && getEntryClientId(entry) === client.id;
}

export function applyClientEntry(client, entry) {
  return isClientEntry(entry, client) ? CLIENT_REDUCERS[entry.type](client, entry) : client;
}

/** Returns `client` with their queued writes applied, and `isPending` if there are any. */
export function overlayClient(client, entries) {
  if (!entries.some((entry) => isClientEntry(entry, client))) return client;
  return { ...entries.reduce(applyClientEntry, client), isPending: true };
}

export function listQueuedClients(entries) {
  return entries.filter(({ type }) => type === 'createClient').map(({ preview }) => preview.client);
}

export function matchesClientSearch({ name, phone, email, vehicles }, search) {
  return matchesSearch(search, [name, phone, email, ...vehicles.map(({ plate }) => plate)]);
}

/** Returns `clients` with queued writes applied, after the queued clients that match `search`. */
export function overlayClientList(clients, entries, search) {
  const serverIds = new Set(clients.map((client) => client.id));
  const queuedClients = listQueuedClients(entries)
    .filter((client) => !serverIds.has(client.id))
    .map((client) => overlayClient(client, entries))
    .filter((client) => matchesClientSearch(client, search));
  return [...queuedClients.reverse(), ...clients.map((client) => overlayClient(client, entries))];
}

/** Sums the queued payments that will lower the balance; those on open orders are reserved. */
export function sumQueuedClientPayments(entries, clientId) {
  return entries
    .filter(({ type, request }) => type === 'createPayment' && request.clientId === clientId)
    .filter(({ order }) => !order || !isOrderOpen(order))
    .reduce((sum, { request }) => sum + request.amount, 0);
}
