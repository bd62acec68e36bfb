import { fetchChat, fetchChats, postChat } from '../api/chats';
import { getPagedQueryOptions, updatePagedItems } from '../pagedCache';
import { queryClient } from '../queryClient';

/** The prefix of the lists and the unread count, which every new message changes. */
export const CHAT_OVERVIEW_KEY = ['chats', 'overview'];
export const CHAT_UNREAD_COUNT_KEY = [...CHAT_OVERVIEW_KEY, 'unreadCount'];
const CHAT_LISTS_KEY = [...CHAT_OVERVIEW_KEY, 'list'];

function getChatKey(chatId) {
  return ['chats', 'detail', chatId];
}

export function getChatListOptions(kind) {
  return {
    queryKey: [...CHAT_LISTS_KEY, { kind }],
    fetchPage: (pageOptions) => fetchChats({ kind, ...pageOptions }),
  };
}

export function prefetchChatList() {
  queryClient.prefetchInfiniteQuery(getPagedQueryOptions(getChatListOptions()));
}

export function getChatQueryOptions(chatId) {
  return { queryKey: getChatKey(chatId), queryFn: (context) => fetchChat(chatId, context) };
}

export async function getOrCreateChat(fields) {
  const chat = await postChat(fields);
  queryClient.setQueryData(getChatKey(chat.id), chat);
  return chat;
}

export function cacheChangedChat(chat) {
  queryClient.setQueryData(getChatKey(chat.id), chat);
  restartQueries(CHAT_OVERVIEW_KEY);
}

/** Resolves an order or a client to the id of its chat, which never changes. */
export function getChatIdQueryOptions(subject) {
  return {
    queryKey: ['chatIds', subject],
    queryFn: async () => (await getOrCreateChat(subject)).id,
    staleTime: Infinity,
  };
}

/** Also restarts a first load, whose response may predate the frame that caused the call. */
export async function restartQueries(queryKey) {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

export function applyReadReceipt({ chatId, userId, sequence }) {
  const queryKey = getChatKey(chatId);
  const updateMember = (member) =>
    member.id === userId && member.lastReadSequence < sequence
      ? { ...member, lastReadSequence: sequence }
      : member;

  queryClient.setQueryData(
    queryKey,
    (chat) => chat && { ...chat, members: chat.members.map(updateMember) },
  );
  if (queryClient.isFetching({ queryKey })) restartQueries(queryKey);
}

export function clearUnreadCount(chatId) {
  updatePagedItems(CHAT_LISTS_KEY, (chat) =>
    chat.id === chatId ? { ...chat, unreadCount: 0 } : chat,
  );
}
