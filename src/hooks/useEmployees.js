import { useQuery } from '@tanstack/react-query';

import { fetchEmployees } from '../services/api/employees';
import { EMPLOYEES_KEY } from '../services/settingsWrites';

/** Returns the employees who share a branch with the user, including deactivated ones. */
export function useEmployees({ enabled } = {}) {
  return useQuery({ queryKey: EMPLOYEES_KEY, queryFn: fetchEmployees, enabled });
}
