import { router } from 'expo-router';

export function openClientOrder(orderId) {
  router.navigate(`/my/orders/${orderId}`);
}

export function openClientPhoto(order, photo) {
  router.navigate(`/my/orders/${order.id}/photos?photoId=${photo.id}`);
}

export function openClientComparison(order) {
  router.navigate(`/my/orders/${order.id}/compare`);
}
