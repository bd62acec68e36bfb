import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useChatCapture } from '../../hooks/useChatCapture';
import { useMediaInterruption } from '../../hooks/useMediaInterruption';
import { requestMicrophoneAccess } from '../../services/chatMedia/voiceRecording';
import { PAGE_MARGIN, radius } from '../../theme';
import { formatMediaTime } from '../../utils/mediaTime';
import { CameraPreview } from '../media/CameraPreview';
import { CameraSpinner } from '../media/CameraSpinner';
import { MediaButton } from '../media/MediaButton';
import { MediaHeader } from '../media/MediaHeader';
import { ShutterButton } from '../media/ShutterButton';
import { CameraFallback } from '../photos/CameraFallback';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CapturePreview } from './CapturePreview';

const VIDEO_BITS_PER_SECOND = 3_000_000;
const MODE_OPTIONS = [
  { value: 'picture', label: 'Photo' },
  { value: 'video', label: 'Video' },
];

export function ChatCamera({ onCapture, onOpenLibrary, onMicrophoneDenied, onClose }) {
  const cameraRef = useRef(null);
  const access = useCameraAccess();
  const [mode, setMode] = useState('picture');
  const [status, setStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = useChatCapture({ cameraRef, onError: () => setStatus('failed') });
  const hasFallback = access === 'denied' || status === 'failed';
  const isReady = !hasFallback && status === 'ready';

  useMediaInterruption(capture.stopVideo);

  async function changeMode(nextMode) {
    if (capture.isRecording) return;
    const isDenied = nextMode === 'video' && (await requestMicrophoneAccess()) === 'denied';
    if (isDenied) onMicrophoneDenied();
    else setMode(nextMode);
  }

  function restartCamera() {
    setStatus('starting');
    capture.discardAsset();
  }

  function closeCamera() {
    capture.stopVideo();
    onClose();
  }

  function getShutterProps() {
    if (mode === 'picture') return { action: 'photo', onPress: capture.takePhoto };
    if (capture.isRecording) return { action: 'stop', onPress: capture.stopVideo };
    return { action: 'record', onPress: capture.startVideo };
  }

  if (capture.asset) {
    return (
      <CapturePreview
        asset={capture.asset}
        onRetake={restartCamera}
        onSend={() => onCapture(capture.asset)}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      <MediaHeader
        title={capture.isRecording ? formatMediaTime(capture.elapsedMs) : 'Camera'}
        subtitle={capture.isRecording ? 'Recording' : 'For this chat'}
        onClose={closeCamera}
      />
      <View style={styles.viewfinder}>
        {access === 'pending' ? <CameraSpinner /> : null}
        {hasFallback ? (
          <CameraFallback isDenied={access === 'denied'} onRetry={restartCamera} />
        ) : null}
        {access === 'granted' && !hasFallback ? (
          <CameraPreview
            ref={cameraRef}
            mode={mode}
            mute={mode === 'picture'}
            enableTorch={isTorchOn}
            videoQuality="720p"
            videoBitrate={VIDEO_BITS_PER_SECOND}
            onStatusChange={setStatus}
          />
        ) : null}
      </View>
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          options={MODE_OPTIONS}
          value={mode}
          onChange={changeMode}
          style={styles.modes}
        />
        <Row justify="space-around">
          <MediaButton
            icon="images-outline"
            label="Choose from library"
            disabled={capture.isRecording}
            onPress={onOpenLibrary}
          />
          <ShutterButton disabled={!isReady} {...getShutterProps()} />
          <MediaButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Turn light off' : 'Turn light on'}
            disabled={!isReady}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
  modes: { width: 220, alignSelf: 'center' },
  controls: { padding: PAGE_MARGIN },
});
