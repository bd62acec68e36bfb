import { create } from 'zustand';

/**
 * @typedef {object} CallState
 * @property {string} id
 * @property {string} chatId
 * @property {string} title
 * @property {string} [subtitle]
 * @property {string} [callerName]
 * @property {boolean} isVideo Whether the call began with video.
 * @property {'incoming' | 'preparing' | 'outgoing' | 'connecting' | 'connected' | 'reconnecting' | 'ended'} status
 * @property {{userId: string, name: string, isConnected: boolean, isMuted: boolean, videoStream: object | null}[]} peers
 * @property {string} [endReason]
 * @property {number} [connectedAt] Milliseconds since the epoch, on this device's clock.
 * @property {object | null} [cameraStream]
 * @property {'denied' | 'unavailable' | null} [cameraError]
 * @property {boolean} [isFrontCamera]
 * @property {boolean} [isMuted]
 * @property {boolean} [isSpeakerOn]
 * @property {boolean} [isMinimized]
 */

export const useCallStore = create(() => ({
  /** @type {CallState | null} */
  call: null,
}));

export function updateCall(changes) {
  useCallStore.setState(({ call }) => ({ call: call && { ...call, ...changes } }));
}

export function selectIsInCall({ call }) {
  return call !== null && call.status !== 'ended';
}
