import { create } from 'zustand';

/** Holds the signed-in user's state only; services/chats/chatSession.js resets it. */
export const useChatStore = create(() => ({
  /** Messages that the server has not acknowledged, oldest first. */
  pendingMessages: [],
  draftByChatId: {},
  focusedChatId: null,
}));
