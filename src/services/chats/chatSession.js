import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { useChatStore } from '../../stores/chatStore';
import { createQueueStorage } from '../offlineQueue/queueStorage';
import { Outbox, reportStorageError } from './Outbox';

let session = null;

/** The outbox shares the queue's key prefix, which protects its files from `deleteOrphanedFiles`. */
function createOutboxStorage(userId) {
  return createQueueStorage(`outbox.${userId}`);
}

function getDraftsKey(userId) {
  return `rimsmith.chatDrafts.${userId}`;
}

/** Restores the drafts and the pending messages of `userId`, and starts sending. */
export async function openChatSession(userId) {
  session = { userId, outbox: new Outbox(createOutboxStorage(userId)) };
  const [draftsJson] = await Promise.all([
    AsyncStorage.getItem(getDraftsKey(userId)),
    session.outbox.open(),
  ]);
  useChatStore.setState({ draftByChatId: JSON.parse(draftsJson ?? '{}') });
}

/** Drafts and pending messages stay stored for the user's next sign-in. */
export function closeChatSession() {
  session?.outbox.close();
  session = null;
  useChatStore.setState(useChatStore.getInitialState());
}

export async function deleteStoredChatData(userId) {
  await createOutboxStorage(userId).deleteAllEntries();
  await AsyncStorage.removeItem(getDraftsKey(userId));
}

export function saveDraft(chatId, text) {
  if (!session) return;

  const { [chatId]: _previousText, ...otherDrafts } = useChatStore.getState().draftByChatId;
  const draftByChatId = text ? { ...otherDrafts, [chatId]: text } : otherDrafts;
  useChatStore.setState({ draftByChatId });
  const draftsJson = JSON.stringify(draftByChatId);
  AsyncStorage.setItem(getDraftsKey(session.userId), draftsJson).catch(reportStorageError);
}

/** @param {{kind: 'text', text: string} | {kind: 'photo' | 'video' | 'voice', file: object}} content */
export function sendMessage(chatId, content) {
  session?.outbox.addMessage({
    ...content,
    id: randomUUID(),
    chatId,
    senderId: session.userId,
    at: new Date().toISOString(),
  });
}

export function retryMessage(messageId) {
  session.outbox.updateMessage(messageId, { status: 'sending', errorCode: undefined });
}

export function deletePendingMessage(messageId) {
  session.outbox.removeMessage(messageId).catch(reportStorageError);
}
