import { useQuery } from '@tanstack/react-query';

import { fetchSalaryOrders, fetchSalaryPeriod, fetchSalaryPeriods } from '../services/api/salaries';
import { findCachedItem } from '../services/pagedCache';
import { getSalaryPeriodKey, SALARIES_KEY, SALARY_LISTS_KEY } from '../services/salaryWrites';
import { usePagedQuery } from './usePagedQuery';

/** @param {{month: string, branchId: string | null}} filters `month` is "YYYY-MM". */
export function useSalaryPeriods(filters) {
  return useQuery({
    queryKey: [...SALARY_LISTS_KEY, filters],
    queryFn: () => fetchSalaryPeriods(filters),
  });
}

export function useSalaryPeriod(periodId) {
  return useQuery({
    queryKey: getSalaryPeriodKey(periodId),
    queryFn: ({ signal }) => fetchSalaryPeriod(periodId, signal),
    placeholderData: () => findCachedItem(SALARY_LISTS_KEY, periodId, (periods) => periods),
    // The list may have been refreshed since this was cached.
    staleTime: 0,
  });
}

export function useSalaryOrders(periodId) {
  return usePagedQuery({
    queryKey: [...SALARIES_KEY, 'orders', periodId],
    fetchPage: ({ cursor, signal }) => fetchSalaryOrders(periodId, { cursor }, signal),
    staleTime: 0,
  });
}
