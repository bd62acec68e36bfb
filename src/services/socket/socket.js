import { focusManager, onlineManager } from '@tanstack/react-query';

import { selectIsInCall, useCallStore } from '../../stores/callStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSocketStore } from '../../stores/socketStore';
import { fetchSocketUrl } from '../api/socket';
import { reportError } from '../crashReports';
import { ReconnectingSocket } from './ReconnectingSocket';

// A permission dialog or the photo picker takes the app out of the foreground for a moment.
const BACKGROUND_TIMEOUT_MS = 15_000;

const subscriptions = new Set();
let activeSocket = null;

/** Calls `listener(data)` for each frame of `type`, until the returned function is called. */
export function subscribeToFrames(type, listener) {
  const subscription = { type, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

/** Returns false, and sends nothing, while the socket is down. */
export function sendFrame(type, data) {
  return activeSocket?.sendFrame(type, data) ?? false;
}

function dispatchFrame(frame) {
  for (const { type, listener } of [...subscriptions]) {
    try {
      if (type === frame.type) listener(frame.data);
    } catch (error) {
      reportError(error);
    }
  }
}

function getMemberToken({ token, profile }) {
  return profile?.user ? token : null;
}

function isSocketNeeded() {
  return focusManager.isFocused() || selectIsInCall(useCallStore.getState());
}

/**
 * Keeps the socket open while a member is signed in, online, and in the foreground or in a call,
 * until the returned function is called.
 */
export function startSocket(WebSocket) {
  const socket = new ReconnectingSocket({
    WebSocket,
    fetchUrl: fetchSocketUrl,
    onFrame: dispatchFrame,
    onStatusChange: (status) => useSocketStore.setState({ status }),
  });
  let backgroundTimerId = null;

  function updateConnection() {
    const canConnect = getMemberToken(useSessionStore.getState()) && onlineManager.isOnline();
    if (!canConnect) socket.stop();
    else if (isSocketNeeded()) socket.start();
  }

  function updateBackgroundTimer() {
    clearTimeout(backgroundTimerId);
    if (isSocketNeeded()) return;
    backgroundTimerId = setTimeout(() => socket.stop(), BACKGROUND_TIMEOUT_MS);
  }

  function handleFocusChange(isFocused) {
    updateBackgroundTimer();
    if (isFocused) updateConnection();
  }

  /** Android pauses timers in the background, so during a call the server triggers the pings. */
  function handlePingRequest() {
    if (isSocketNeeded()) socket.sendPing();
  }

  function handleSessionChange(session, previousSession) {
    if (getMemberToken(session) === getMemberToken(previousSession)) return;
    socket.stop();
    updateConnection();
  }

  const unsubscribeFunctions = [
    subscribeToFrames('ping.request', handlePingRequest),
    focusManager.subscribe(handleFocusChange),
    onlineManager.subscribe(updateConnection),
    useCallStore.subscribe(updateBackgroundTimer),
    useSessionStore.subscribe(handleSessionChange),
  ];
  activeSocket = socket;
  updateConnection();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(backgroundTimerId);
    socket.stop();
  };
}
