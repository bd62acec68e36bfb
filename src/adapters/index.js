import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import DatePicker from 'react-native-date-picker';

import { fileStore } from './fileStore';
import { imageCache } from './imageCache';
import { network } from './network';
import { notifications } from './notifications';
import { secureStore } from './secureStore';
import { share } from './share';
import { systemSettings } from './systemSettings';

/** @type {import('../context/AdaptersContext').Adapters} */
export const nativeAdapters = {
  DatePicker,
  SheetTextInput: BottomSheetTextInput,
  WebSocket,
  fileStore,
  imageCache,
  network,
  notifications,
  secureStore,
  share,
  systemSettings,
};
