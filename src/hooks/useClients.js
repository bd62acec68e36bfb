import { useQuery } from '@tanstack/react-query';

import { fetchClient, fetchClients } from '../services/api/clients';
import { getClientKey, getClientListKey } from '../services/clients/clientCache';
import {
  listQueuedClients,
  overlayClient,
  overlayClientList,
} from '../services/clients/clientOverlay';
import { usePagedQuery } from './usePagedQuery';
import { useActiveEntries } from './useQueueEntries';

/** Lists clients, most recently active first. */
export function useClients(search = '') {
  const entries = useActiveEntries();
  const query = usePagedQuery({
    queryKey: getClientListKey(search),
    fetchPage: ({ cursor, signal }) => fetchClients({ search, cursor }, signal),
  });
  return { ...query, items: overlayClientList(query.items, entries, search) };
}

export function useClient(clientId) {
  const entries = useActiveEntries();
  const queuedClient = listQueuedClients(entries).find(({ id }) => id === clientId);
  const query = useQuery({
    queryKey: getClientKey(clientId),
    queryFn: () => fetchClient(clientId),
    enabled: Boolean(clientId) && !queuedClient,
  });
  const client = query.data ?? queuedClient;
  return { ...query, data: client && overlayClient(client, entries) };
}
