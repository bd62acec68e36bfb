import { useQuery } from '@tanstack/react-query';

import {
  fetchCashBalance,
  fetchCashBalances,
  fetchCashEntries,
  fetchHandover,
  fetchHandovers,
  fetchPendingHandovers,
} from '../services/api/cash';
import { useAccess } from './useAccess';
import { usePagedQuery } from './usePagedQuery';
import { useQueueEntries } from './useQueueEntries';
import { useSession } from './useSession';

// A sum and its entries are separate queries. Loading both on every visit keeps them consistent.
const ALWAYS_STALE = { staleTime: 0 };

/** Pending handovers ignore `branchId`, so that the selected branch cannot hide one. */
export function useCashOverview(branchId) {
  return useQuery({
    ...ALWAYS_STALE,
    queryKey: ['cash', 'overview', branchId],
    async queryFn() {
      const [balances, pendingHandovers] = await Promise.all([
        fetchCashBalances(branchId),
        fetchPendingHandovers(),
      ]);
      return { balances, pendingHandovers };
    },
  });
}

export function useCashBalance(employeeId) {
  return useQuery({
    ...ALWAYS_STALE,
    queryKey: ['cash', 'balance', employeeId],
    queryFn: () => fetchCashBalance(employeeId),
  });
}

/** Without `handoverId`, lists the entries that are still to be handed over. */
export function useCashEntries(employeeId, handoverId) {
  return usePagedQuery({
    ...ALWAYS_STALE,
    queryKey: ['cash', 'entries', { employeeId, handoverId }],
    fetchPage: ({ cursor, signal }) => fetchCashEntries({ employeeId, handoverId, cursor }, signal),
  });
}

export function useHandovers(filters) {
  return usePagedQuery({
    ...ALWAYS_STALE,
    queryKey: ['cash', 'handovers', filters],
    fetchPage: ({ cursor, signal }) => fetchHandovers({ ...filters, cursor }, signal),
  });
}

export function useHandover(handoverId) {
  return useQuery({
    ...ALWAYS_STALE,
    queryKey: ['cash', 'handover', handoverId],
    queryFn: () => fetchHandover(handoverId),
  });
}

/** Returns the sum of queued cash payments, including rejected ones that the user must resolve. */
export function useUnsentCashAmount() {
  const { entries } = useQueueEntries();
  return entries
    .filter(({ type, request }) => type === 'createPayment' && request.method === 'cash')
    .reduce((sum, { request }) => sum + request.amount, 0);
}

/** Returns a predicate that tells whether the user may confirm or reject a handover. */
export function useCanDecideHandover() {
  const { user } = useSession();
  const { isManager, hasSection } = useAccess();
  return ({ status, employeeId }) =>
    status === 'pending' && isManager && hasSection('money') && employeeId !== user?.id;
}
