import { useQuery } from '@tanstack/react-query';

import { fetchCurrencyLock } from '../services/api/company';

export function useCurrencyLock() {
  return useQuery({ queryKey: ['currencyLock'], queryFn: fetchCurrencyLock, staleTime: 0 });
}
