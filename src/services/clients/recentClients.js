import { fetchClients } from '../api/clients';
import { queryClient } from '../queryClient';
import { getClientListKey, listCachedClients } from './clientCache';

const RECENT_CLIENTS_PARAMS = { limit: 200 };

// It has the key prefix and the shape of a paged list, so confirmed writes update it too.
export const RECENT_CLIENTS_QUERY = {
  queryKey: getClientListKey(RECENT_CLIENTS_PARAMS),
  queryFn: async ({ signal }) => ({ pages: [await fetchClients(RECENT_CLIENTS_PARAMS, signal)] }),
};

/** Returns every cached client, starting with `firstClients`, then the most recently active. */
export function listOfflineClients(firstClients) {
  const recentClients = queryClient.getQueryData(RECENT_CLIENTS_QUERY.queryKey)?.pages[0].items;
  const clients = [...firstClients, ...(recentClients ?? []), ...listCachedClients()];
  // A Map keeps the first position and the last value of a key.
  return [...new Map(clients.map((client) => [client.id, client])).values()];
}
