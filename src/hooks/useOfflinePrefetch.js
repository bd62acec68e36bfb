import { useEffect } from 'react';

import { startPrefetching } from '../services/prefetch';
import { useAccess } from './useAccess';
import { useCurrentBranch } from './useCurrentBranch';
import { useSession } from './useSession';

export function useOfflinePrefetch() {
  const { user, role, sections, branches } = useSession();
  const { branchId } = useCurrentBranch();
  const { isStaff, isManager, hasSection } = useAccess();
  const hasOrders = hasSection('orders');
  const hasClients = hasSection('clients');
  const hasChats = hasSection('chats');
  // A change to any of these can empty the cache.
  const accessKey = JSON.stringify([user?.id, role, sections, branches.map(({ id }) => id)]);

  useEffect(() => {
    if (!isStaff) return undefined;
    return startPrefetching({ branchId, isManager, hasOrders, hasClients, hasChats });
  }, [accessKey, branchId, isStaff, isManager, hasOrders, hasClients, hasChats]);
}
