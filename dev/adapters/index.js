import { TextInput } from 'react-native';

import { BrowserDatePicker } from './BrowserDatePicker';
import { fileStore } from './fileStore';
import { imageCache } from './imageCache';
import { network } from './network';
import { secureStore } from './secureStore';
import { share } from './share';
import { systemSettings } from './systemSettings';

/** @type {import('../../src/context/AdaptersContext').Adapters} */
export const browserAdapters = {
  DatePicker: BrowserDatePicker,
  // BottomSheetTextInput throws on blur under react-native-web.
  SheetTextInput: TextInput,
  WebSocket,
  fileStore,
  imageCache,
  network,
  secureStore,
  share,
  systemSettings,
};
