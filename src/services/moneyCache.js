import { findCachedItem } from './pagedCache';
import { invalidateResources } from './queryClient';

export const PAYMENT_LISTS_KEY = ['money', 'payments'];
const MONEY_RESOURCES = ['money', 'cash', 'clients'];

export function refetchMoney() {
  return invalidateResources(MONEY_RESOURCES);
}

export function findCachedPayment(paymentId) {
  return findCachedItem(PAYMENT_LISTS_KEY, paymentId);
}
