import { router } from 'expo-router';

export function openChat(chatId) {
  router.navigate(`/chats/${chatId}`);
}

export function openOrderChat(orderId) {
  router.navigate(`/chats/order/${orderId}`);
}

export function openClientChat(clientId) {
  router.navigate(`/chats/client/${clientId}`);
}

export function openNewTeamChat() {
  router.navigate('/chats/new');
}
