import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MediaScreen } from './MediaScreen';

/** A modal is a separate native root, so it needs its own safe area and gesture providers. */
export function MediaModal({ onClose, children }) {
  return (
    <Modal animationType="slide" onRequestClose={onClose}>
      <SafeAreaProvider>
        <GestureHandlerRootView>
          <MediaScreen>{children}</MediaScreen>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
