import { TextInput } from 'react-native';

import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserQrCamera } from './BrowserQrCamera';
import { callAudio } from './callAudio';
import { fileStore } from './fileStore';
import { imageCache } from './imageCache';
import { network } from './network';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { share } from './share';
import { systemSettings } from './systemSettings';
import { videoMetadata } from './videoMetadata';
import { videoRecorder } from './videoRecorder';
import { StreamView, webRtc } from './webRtc';

/** @type {import('../../src/context/AdaptersContext').Adapters} */
export const browserAdapters = {
  DatePicker: BrowserDatePicker,
  QrCamera: BrowserQrCamera,
  // BottomSheetTextInput throws on blur under react-native-web.
  SheetTextInput: TextInput,
  StreamView,
  WebSocket,
  callAudio,
  fileStore,
  imageCache,
  network,
  printer,
  secureStore,
  share,
  systemSettings,
  videoMetadata,
  videoRecorder,
  webRtc,
};
