import { TextInput } from 'react-native';

import { BrowserDatePicker } from './BrowserDatePicker';
import { network } from './network';
import { secureStore } from './secureStore';
import { share } from './share';

/** @type {import('../../src/context/AdaptersContext').Adapters} */
export const browserAdapters = {
  DatePicker: BrowserDatePicker,
  // BottomSheetTextInput throws on blur under react-native-web.
  SheetTextInput: TextInput,
  network,
  secureStore,
  share,
};
