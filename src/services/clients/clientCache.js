import { listPagedItems, prependPagedItem, updatePagedItems } from '../pagedCache';
import { invalidateResources, queryClient } from '../queryClient';
import { applyClientEntry, getEntryClientId } from './clientOverlay';

const CLIENT_LISTS_KEY = ['clients', 'list'];
const PROFILE_RESOURCES = ['clients', 'orders', 'loyalty'];

export const getClientKey = (clientId) => ['clients', 'profile', clientId];
export const getClientListKey = (search) => [...CLIENT_LISTS_KEY, search];

export function invalidateClients() {
  invalidateResources(['clients']);
}

export function refetchClientProfile() {
  return invalidateResources(PROFILE_RESOURCES);
}

function extractClients({ state: { data } }) {
  if (!data) return [];
  return data.pages ? listPagedItems(data) : [data];
}

/** Returns the most recently fetched copy of each client in any cached profile or list. */
export function listCachedClients() {
  const clients = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['clients'] })
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .flatMap(extractClients);
  return [...new Map(clients.map((client) => [client.id, client])).values()];
}

export function storeClient(client) {
  queryClient.setQueryData(getClientKey(client.id), client);
  prependPagedItem(getClientListKey(''), client);
  invalidateClients();
}

/** Applies a confirmed change to a client or their vehicles to every cached view. */
export function storeClientEntry(entry) {
  const applyEntry = (client) => client && applyClientEntry(client, entry);
  queryClient.setQueryData(getClientKey(getEntryClientId(entry)), applyEntry);
  updatePagedItems(CLIENT_LISTS_KEY, applyEntry);
  invalidateClients();
}
