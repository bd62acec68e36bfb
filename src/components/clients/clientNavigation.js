import { router } from 'expo-router';

export function openClient(client) {
  router.navigate(`/clients/${client.id}`);
}
