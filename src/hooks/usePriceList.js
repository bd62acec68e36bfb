import { useQuery } from '@tanstack/react-query';

import { fetchServices } from '../services/api/priceList';
import { PRICE_LIST_KEY } from '../services/settingsWrites';

/** Returns all services, including archived ones. */
export function usePriceList() {
  return useQuery({ queryKey: PRICE_LIST_KEY, queryFn: fetchServices });
}
