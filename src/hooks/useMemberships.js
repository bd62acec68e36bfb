import { useQuery } from '@tanstack/react-query';

import { fetchMemberships } from '../services/api/account';
import { useSession } from './useSession';

export function useMemberships() {
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: ['memberships'],
    queryFn: fetchMemberships,
    enabled: isSignedIn,
    // The deletion warning depends on `isLastOwner`, which another owner can change at any time.
    staleTime: 0,
  });
}
