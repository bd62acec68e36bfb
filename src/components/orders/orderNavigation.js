import { router } from 'expo-router';

export function openOrder(order) {
  router.navigate(`/orders/${order.id}`);
}

export function openNewOrder() {
  router.navigate('/orders/new');
}

/** Opens the Orders tab on the chip `view`, replacing its earlier search and filters. */
export function openOrderList(view, technicianId = '') {
  router.navigate({ pathname: '/orders', params: { view, search: '', technicianId } });
}
