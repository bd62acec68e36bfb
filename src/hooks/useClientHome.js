import { useQuery } from '@tanstack/react-query';

import { fetchClientHome } from '../services/api/clientHome';
import { storePrefetchedOrders } from '../services/orders/orderCache';

/** Also caches each active order's card, so that it opens at once and offline. */
export function useClientHome() {
  return useQuery({
    queryKey: ['home', 'client'],
    async queryFn({ signal }) {
      const requestedAt = Date.now();
      const home = await fetchClientHome();
      if (!signal.aborted) storePrefetchedOrders(home.activeOrders ?? [], requestedAt);
      return home;
    },
  });
}
