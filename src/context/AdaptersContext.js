import { createContext, use } from 'react';

/**
 * Native capabilities, supplied by the entry point.
 *
 * @typedef {object} Adapters
 * @property {{getItem: Function, setItem: Function, removeItem: Function}} secureStore
 * @property {{subscribe: (probeUrl: string, listener: (isOnline: boolean) => void) => Function}} network
 * @property {typeof import('../adapters/notifications').notifications} notifications
 * @property {typeof import('../adapters/share').share} share
 * @property {typeof import('../adapters/printer').printer} printer
 * @property {typeof import('../adapters/QrCamera').QrCamera} QrCamera
 * @property {{saveFile: Function, getUri: Function, createFormPart: Function, deleteFile: Function}} fileStore Durable files, by name.
 * @property {{storeImage: (source: object, localUri: string) => Promise<unknown>, clearImages: Function}} imageCache
 * @property {{openSettings: () => Promise<void>}} systemSettings
 * @property {typeof import('../adapters/videoMetadata').videoMetadata} videoMetadata
 * @property {typeof import('../adapters/videoRecorder').videoRecorder} videoRecorder
 * @property {typeof WebSocket} WebSocket
 * @property {typeof import('../adapters/webRtc').webRtc} webRtc
 * @property {typeof import('../adapters/webRtc').StreamView} StreamView
 * @property {typeof import('../adapters/callAudio').callAudio} callAudio
 * @property {import('react').ComponentType} SheetTextInput
 * @property {import('react').ComponentType} DatePicker Takes react-native-date-picker's modal props.
 * @property {import('react').ComponentType} [SignInShortcuts] Rendered under the sign-in form.
 */

export const AdaptersContext = createContext(null);

/** @returns {Adapters} */
export function useAdapters() {
  return use(AdaptersContext);
}
