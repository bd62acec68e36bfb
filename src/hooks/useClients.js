import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchClients } from '../services/api/clients';
import { getClientListKey, listCachedClients } from '../services/clients/clientCache';
import { getClientQueryOptions } from '../services/clients/clientLookup';
import {
  listQueuedClients,
  matchesClientSearch,
  overlayClient,
  overlayClientList,
} from '../services/clients/clientOverlay';
import { listOfflineClients } from '../services/clients/recentClients';
import { useQueueStore } from '../stores/queueStore';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';
import { useActiveEntries } from './useQueueEntries';

/** Lists clients, most recently active first. */
export function useClients(search = '') {
  const entries = useActiveEntries();
  const query = usePagedQuery({
    queryKey: getClientListKey(search),
    fetchPage: ({ cursor, signal }) => fetchClients({ search, cursor }, signal),
    placeholderData: keepPreviousData,
  });
  return { ...query, items: overlayClientList(query.items, entries, search) };
}

/** Searches on the server. Without a server response, it filters the cached clients. */
export function useClientSearch(searchText) {
  const isOnline = useIsOnline();
  const entries = useActiveEntries();
  const recentClients = useClients();
  const results = useClients(searchText);
  if (isOnline && results.data) return results;

  const items = listOfflineClients(recentClients.items)
    .map((client) => overlayClient(client, entries))
    .filter((client) => matchesClientSearch(client, searchText));
  return { ...results, items, hasNextPage: false };
}

/** `fallbackClient` is returned until the profile loads, which offline it may never do. */
export function useClient(requestedId, fallbackClient) {
  // A client created offline takes the id of the existing client with the same phone.
  const clientId = useQueueStore((state) => state.idAliases[requestedId] ?? requestedId);
  const entries = useActiveEntries();
  const queuedClient = listQueuedClients(entries).find(({ id }) => id === clientId);
  const query = useQuery({
    ...getClientQueryOptions(clientId),
    enabled: Boolean(clientId) && !queuedClient,
    // A list row holds the whole client, so the profile opens at once and offline, then refetches.
    initialData: () => listCachedClients().find(({ id }) => id === clientId),
    initialDataUpdatedAt: 0,
  });
  const client = query.data ?? queuedClient ?? fallbackClient;
  return { ...query, data: client && overlayClient(client, entries) };
}
