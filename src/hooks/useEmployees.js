import { useQuery } from '@tanstack/react-query';

import { fetchEmployees } from '../services/api/employees';

/** Returns the employees who share a branch with the user, including deactivated ones. */
export function useEmployees({ enabled } = {}) {
  return useQuery({ queryKey: ['employees'], queryFn: fetchEmployees, enabled });
}
