import { useQuery } from '@tanstack/react-query';

import { fetchSignInMethods } from '../services/api/auth';

export function useSignInMethods() {
  return useQuery({ queryKey: ['signInMethods'], queryFn: fetchSignInMethods });
}
