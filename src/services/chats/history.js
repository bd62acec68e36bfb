import { fetchMessages } from '../api/chats';
import { queryClient } from '../queryClient';

/**
 * `messages` is oldest first. None is missing between the first and `syncedSequence`, which is null
 * until a page has loaded. Later messages came by socket, and a disconnect can leave gaps in them.
 * `generation` grows whenever a page replaces the messages instead of extending them.
 */
const EMPTY_HISTORY = { messages: [], nextCursor: null, syncedSequence: null, generation: 0 };

function getHistoryKey(chatId) {
  return ['chatMessages', chatId];
}

function mergeMessages(messages, newMessages) {
  const messageById = new Map(
    [...messages, ...newMessages].map((message) => [message.id, message]),
  );
  return [...messageById.values()].sort((left, right) => left.sequence - right.sequence);
}

function mergeNewestPage(history, { items, nextCursor }) {
  const firstSequence = items.at(-1)?.sequence ?? 0;
  const syncedSequence = items[0]?.sequence ?? 0;
  const messages = mergeMessages(history.messages, items);
  const isContiguous =
    history.syncedSequence !== null && firstSequence <= history.syncedSequence + 1;
  if (isContiguous) return { ...history, messages, syncedSequence };

  // Messages before the gap are dropped, so that paging from `nextCursor` fills it.
  return {
    messages: messages.filter(({ sequence }) => sequence >= firstSequence),
    nextCursor,
    syncedSequence,
    generation: history.generation + 1,
  };
}

export function getHistoryQueryOptions(chatId) {
  const queryKey = getHistoryKey(chatId);
  return {
    queryKey,
    async queryFn({ signal }) {
      const page = await fetchMessages(chatId, { signal });
      // The cache is read after the response, to keep the frames that arrived during the request.
      return mergeNewestPage(queryClient.getQueryData(queryKey) ?? EMPTY_HISTORY, page);
    },
    // A frame marks the query as fresh even when earlier frames were missed.
    staleTime: 0,
  };
}

export async function loadOlderMessages(chatId, cursor) {
  const { items, nextCursor } = await fetchMessages(chatId, { cursor });
  queryClient.setQueryData(getHistoryKey(chatId), (history) => {
    if (history?.nextCursor !== cursor) return undefined;
    return { ...history, messages: mergeMessages(history.messages, items), nextCursor };
  });
}

/** Does nothing for a chat that was never opened. */
export function addToHistory(message) {
  const queryKey = getHistoryKey(message.chatId);
  if (!queryClient.getQueryState(queryKey)) return;

  queryClient.setQueryData(queryKey, (history = EMPTY_HISTORY) => {
    const isNextInSequence = history.syncedSequence === message.sequence - 1;
    return {
      ...history,
      messages: mergeMessages(history.messages, [message]),
      syncedSequence: isNextInSequence ? message.sequence : history.syncedSequence,
    };
  });
}
