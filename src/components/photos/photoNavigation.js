import { router } from 'expo-router';

export function openCamera(order) {
  router.push(`/orders/${order.id}/camera`);
}

export function openPhoto(order, photo) {
  router.push(`/orders/${order.id}/photos?photoId=${photo.id}`);
}

export function openComparison(order) {
  router.navigate(`/orders/${order.id}/compare`);
}
