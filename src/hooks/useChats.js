import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchChatContacts, fetchChatUnreadCount } from '../services/api/chats';
import {
  CHAT_UNREAD_COUNT_KEY,
  getChatIdQueryOptions,
  getChatListOptions,
  getChatQueryOptions,
} from '../services/chats/chatCache';
import { getHistoryQueryOptions, loadOlderMessages } from '../services/chats/history';
import { useChatStore } from '../stores/chatStore';
import { useAccess } from './useAccess';
import { usePagedQuery } from './usePagedQuery';

export function useChatList(kind) {
  return usePagedQuery(getChatListOptions(kind));
}

export function useChat(chatId) {
  // A read receipt marks the query as fresh even when other changes were missed.
  return useQuery({ ...getChatQueryOptions(chatId), refetchOnMount: 'always' });
}

export function useChatId(subject) {
  return useQuery(getChatIdQueryOptions(subject));
}

export function useChatHistory(chatId) {
  return useQuery(getHistoryQueryOptions(chatId));
}

export function useOlderMessages(chatId) {
  return useMutation({ mutationFn: (cursor) => loadOlderMessages(chatId, cursor) });
}

export function useChatContacts() {
  return useQuery({ queryKey: ['chats', 'contacts'], queryFn: fetchChatContacts });
}

export function useChatUnreadCount() {
  const enabled = useAccess().hasSection('chats');
  const query = useQuery({
    queryKey: CHAT_UNREAD_COUNT_KEY,
    queryFn: fetchChatUnreadCount,
    enabled,
  });
  return query.data ?? 0;
}

export function useDraft(chatId) {
  return useChatStore((state) => state.draftByChatId[chatId] ?? '');
}

export function usePendingMessages(chatId) {
  const pendingMessages = useChatStore((state) => state.pendingMessages);
  return pendingMessages.filter((message) => message.chatId === chatId);
}
