import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchClient, fetchClients } from '../services/api/clients';
import { getClientKey, getClientListKey } from '../services/clients/clientCache';
import {
  listQueuedClients,
  matchesClientSearch,
  overlayClient,
  overlayClientList,
} from '../services/clients/clientOverlay';
import { queryClient } from '../services/queryClient';
import { useDebouncedValue } from './useDebouncedValue';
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

/** Searches as the user types. Without a server response, it filters the cached recent clients. */
export function useClientSearch(searchText) {
  const recentClients = useClients();
  const results = useClients(useDebouncedValue(searchText.trim()));
  if (results.data) return results;

  const items = recentClients.items.filter((client) => matchesClientSearch(client, searchText));
  return { ...results, items };
}

function getClientQueryOptions(clientId) {
  return { queryKey: getClientKey(clientId), queryFn: () => fetchClient(clientId) };
}

export function loadClient(clientId) {
  return queryClient.fetchQuery(getClientQueryOptions(clientId));
}

/** `fallbackClient` is returned until the profile loads, which offline it may never do. */
export function useClient(clientId, fallbackClient) {
  const entries = useActiveEntries();
  const queuedClient = listQueuedClients(entries).find(({ id }) => id === clientId);
  const query = useQuery({
    ...getClientQueryOptions(clientId),
    enabled: Boolean(clientId) && !queuedClient,
  });
  const client = query.data ?? queuedClient ?? fallbackClient;
  return { ...query, data: client && overlayClient(client, entries) };
}
