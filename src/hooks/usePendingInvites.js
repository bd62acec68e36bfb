import { useQuery } from '@tanstack/react-query';

import { fetchPendingInvites } from '../services/api/invites';
import { INVITES_KEY } from '../services/settingsWrites';

export function usePendingInvites() {
  return useQuery({ queryKey: INVITES_KEY, queryFn: fetchPendingInvites });
}
