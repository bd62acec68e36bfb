import { router } from 'expo-router';

export function openStorageItem(item) {
  router.navigate(`/storage/${item.id}`);
}
