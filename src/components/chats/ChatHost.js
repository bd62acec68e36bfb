import { useEffect, useRef } from 'react';

import { useSocketFrames } from '../../hooks/useSocketFrames';
import {
  applyReadReceipt,
  CHAT_OVERVIEW_KEY,
  restartQueries,
} from '../../services/chats/chatCache';
import { openNotification } from '../../services/notifications/openNotification';
import { useCallStore } from '../../stores/callStore';
import { useChatStore } from '../../stores/chatStore';
import { showToast } from '../../stores/toastStore';
import { describeContent } from './chatText';

// Long enough for an open thread's read receipt to arrive, so that the tab badge does not flicker.
const REFRESH_DELAY_MS = 300;

function announceMessage(message) {
  showToast(message.senderName, {
    tone: 'info',
    detail: describeContent(message),
    action: {
      label: 'Open',
      onPress: () => openNotification({ recordType: 'chat', recordId: message.chatId }),
    },
  });
}

/** The call screen itself reports a missed call that rang on this phone. */
function isHandledCall({ call }) {
  if (!call) return false;
  return call.outcome !== 'missed' || call.id === useCallStore.getState().call?.id;
}

/** Keeps the chat lists, unread counts and read state current. */
export function ChatHost({ userId }) {
  const timerIdRef = useRef(null);

  function scheduleRefresh() {
    if (timerIdRef.current !== null) return;

    timerIdRef.current = setTimeout(() => {
      timerIdRef.current = null;
      restartQueries(CHAT_OVERVIEW_KEY);
    }, REFRESH_DELAY_MS);
  }

  useSocketFrames('message.new', (message) => {
    scheduleRefresh();
    const isOnScreen = message.chatId === useChatStore.getState().focusedChatId;
    if (message.senderId !== userId && !isOnScreen && !isHandledCall(message))
      announceMessage(message);
  });

  useSocketFrames('read', (receipt) => {
    applyReadReceipt(receipt);
    if (receipt.userId === userId) scheduleRefresh();
  });

  useEffect(() => () => clearTimeout(timerIdRef.current), []);

  return null;
}
