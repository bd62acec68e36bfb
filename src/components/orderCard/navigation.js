import { router } from 'expo-router';

export function openOrderEditor(order) {
  router.push(`/orders/${order.id}/edit`);
}

export function openOrderCheckIn(order) {
  router.push({ pathname: '/storage/new', params: { orderId: order.id } });
}
