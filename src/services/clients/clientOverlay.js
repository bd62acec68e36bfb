import { matchesSearch } from '../../utils/search';

export function applyClientEntry(client, { type, request }) {
  if (type !== 'createVehicle' || request.clientId !== client.id) return client;
  if (client.vehicles.some((vehicle) => vehicle.id === request.id)) return client;
  return { ...client, vehicles: [...client.vehicles, request] };
}

/** Returns `client` with their queued writes applied. */
export function overlayClient(client, entries) {
  return entries.reduce(applyClientEntry, client);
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
