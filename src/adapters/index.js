import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import DatePicker from 'react-native-date-picker';

import { network } from './network';
import { secureStore } from './secureStore';
import { share } from './share';

/** @type {import('../context/AdaptersContext').Adapters} */
export const nativeAdapters = {
  DatePicker,
  SheetTextInput: BottomSheetTextInput,
  network,
  secureStore,
  share,
};
