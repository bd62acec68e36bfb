import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { clearUnreadCount } from '../services/chats/chatCache';
import { sendFrame, subscribeToFrames } from '../services/socket/socket';
import { useChatStore } from '../stores/chatStore';
import { useSocketStatus } from './useSocketStatus';

const TYPING_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Reports `lastSequence` as read while the thread is focused and the app is in the foreground. */
export function useReadReceipts(chatId, { lastSequence, lastReadSequence }) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isConnected = useSocketStatus() === 'connected';
  const shouldSend = isFocused && isForeground && isConnected && lastSequence > lastReadSequence;

  useEffect(() => {
    if (!shouldSend) return;
    sendFrame('read', { chatId, sequence: lastSequence });
    clearUnreadCount(chatId);
  }, [chatId, lastSequence, shouldSend]);

  useEffect(() => {
    if (!isFocused) return undefined;
    useChatStore.setState({ focusedChatId: chatId });
    return () => useChatStore.setState({ focusedChatId: null });
  }, [chatId, isFocused]);
}

/** Returns a function to call on each keystroke. */
export function useTypingSignal(chatId) {
  const lastSentAtRef = useRef(0);

  return function signalTyping(text) {
    if (!text) {
      lastSentAtRef.current = 0;
      return;
    }
    if (Date.now() - lastSentAtRef.current < TYPING_INTERVAL_MS) return;
    if (sendFrame('typing', { chatId })) lastSentAtRef.current = Date.now();
  };
}

export function useTypingNames(chatId) {
  const [names, setNames] = useState([]);

  useEffect(() => {
    const typistById = new Map();
    const publishNames = () => setNames([...typistById.values()].map(({ name }) => name));

    function removeTypist(userId) {
      clearTimeout(typistById.get(userId)?.timerId);
      if (typistById.delete(userId)) publishNames();
    }

    function addTypist({ userId, userName }) {
      clearTimeout(typistById.get(userId)?.timerId);
      const timerId = setTimeout(() => removeTypist(userId), TYPING_TIMEOUT_MS);
      typistById.set(userId, { name: userName, timerId });
      publishNames();
    }

    const unsubscribeFromTyping = subscribeToFrames('typing', (typing) => {
      if (typing.chatId === chatId) addTypist(typing);
    });
    const unsubscribeFromMessages = subscribeToFrames('message.new', (message) => {
      if (message.chatId === chatId) removeTypist(message.senderId);
    });
    return () => {
      unsubscribeFromTyping();
      unsubscribeFromMessages();
      typistById.forEach(({ timerId }) => clearTimeout(timerId));
    };
  }, [chatId]);

  return names;
}
