import { fetchLoyaltyEntries } from '../services/api/loyalty';
import { usePagedQuery } from './usePagedQuery';

/** Lists a client's loyalty entries, newest first. */
export function useLoyaltyEntries(clientId) {
  return usePagedQuery({
    queryKey: ['loyalty', 'entries', clientId],
    fetchPage: ({ cursor, signal }) => fetchLoyaltyEntries({ clientId, cursor }, signal),
  });
}
