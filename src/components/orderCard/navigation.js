import { router } from 'expo-router';

export function openOrderEditor(order) {
  router.push(`/orders/${order.id}/edit`);
}
