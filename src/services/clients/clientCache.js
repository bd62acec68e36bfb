import { prependPagedItem, updatePagedItems } from '../pagedCache';
import { queryClient } from '../queryClient';
import { applyClientEntry } from './clientOverlay';

const CLIENT_LISTS_KEY = ['clients', 'list'];

export const getClientKey = (clientId) => ['clients', 'profile', clientId];
export const getClientListKey = (search) => [...CLIENT_LISTS_KEY, search];

export function invalidateClients() {
  queryClient.invalidateQueries({ queryKey: ['clients'] });
}

export function storeClient(client) {
  queryClient.setQueryData(getClientKey(client.id), client);
  prependPagedItem(getClientListKey(''), client);
  invalidateClients();
}

/** Applies a confirmed entry whose response is not the client to every cached view. */
export function storeClientEntry(entry) {
  const applyEntry = (client) => client && applyClientEntry(client, entry);
  queryClient.setQueryData(getClientKey(entry.request.clientId), applyEntry);
  updatePagedItems(CLIENT_LISTS_KEY, applyEntry);
  invalidateClients();
}
