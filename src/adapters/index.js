import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { callAudio } from './callAudio';
import { DatePicker } from './DatePicker';
import { fileStore } from './fileStore';
import { imageCache } from './imageCache';
import { network } from './network';
import { notifications } from './notifications';
import { printer } from './printer';
import { QrCamera } from './QrCamera';
import { secureStore } from './secureStore';
import { share } from './share';
import { systemSettings } from './systemSettings';
import { videoMetadata } from './videoMetadata';
import { videoRecorder } from './videoRecorder';
import { StreamView, webRtc } from './webRtc';

/** @type {import('../context/AdaptersContext').Adapters} */
export const nativeAdapters = {
  DatePicker,
  QrCamera,
  SheetTextInput: BottomSheetTextInput,
  StreamView,
  WebSocket,
  callAudio,
  fileStore,
  imageCache,
  network,
  notifications,
  printer,
  secureStore,
  share,
  systemSettings,
  videoMetadata,
  videoRecorder,
  webRtc,
};
