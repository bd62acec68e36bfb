// Salaries change online only, so these writes bypass the offline queue.

import { deleteSalaryAdjustment, postSalaryAdjustment, postSalaryPayment } from './api/salaries';
import { queryClient } from './queryClient';

export const SALARIES_KEY = ['salaries'];
export const SALARY_LISTS_KEY = [...SALARIES_KEY, 'list'];
export const getSalaryPeriodKey = (periodId) => [...SALARIES_KEY, 'period', periodId];

async function storePeriod(periodPromise) {
  try {
    const period = await periodPromise;
    queryClient.setQueryData(getSalaryPeriodKey(period.id), period);
    queryClient.setQueriesData({ queryKey: SALARY_LISTS_KEY }, (periods) =>
      periods?.map((row) => (row.id === period.id ? period : row)),
    );
    return period;
  } finally {
    // A rejection means that the cache is stale, or that the response was lost.
    queryClient.invalidateQueries({ queryKey: SALARIES_KEY });
  }
}

/** Returns the stored adjustment. After a lost response, it has the first attempt's values. */
export async function addSalaryAdjustment(period, request) {
  const { adjustments } = await storePeriod(postSalaryAdjustment(period.id, request));
  return adjustments.find(({ id }) => id === request.id);
}

export function removeSalaryAdjustment(period, adjustment) {
  return storePeriod(deleteSalaryAdjustment(period.id, adjustment.id));
}

export function paySalary(period) {
  return storePeriod(postSalaryPayment(period.id, { expectedTotal: period.total }));
}
