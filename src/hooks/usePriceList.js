import { useQuery } from '@tanstack/react-query';

import { fetchServices } from '../services/api/priceList';

/** Returns all services, including archived ones. */
export function usePriceList() {
  return useQuery({ queryKey: ['services'], queryFn: fetchServices });
}
