import { PermissionDeniedView } from '../media/PermissionDeniedView';
import { Sheet } from '../ui/Sheet';

export function MicrophoneDeniedSheet({ visible, onClose }) {
  return (
    <Sheet visible={visible} onClose={onClose}>
      <PermissionDeniedView
        icon="mic-off-outline"
        title="Microphone access is off"
        message="Allow the microphone in Settings to record voice messages and video. You can still type."
      />
    </Sheet>
  );
}
