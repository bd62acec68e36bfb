import { queryClient } from './queryClient';

export const PAYMENT_LISTS_KEY = ['money', 'payments'];
const MONEY_RESOURCES = ['money', 'cash', 'clients'];

export function refetchMoney() {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => MONEY_RESOURCES.includes(queryKey[0]),
  });
}

/** Returns the most recently fetched copy of a payment in any cached list. */
export function findCachedPayment(paymentId) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: PAYMENT_LISTS_KEY })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === paymentId);
}
