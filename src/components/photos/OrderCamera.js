import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AFTER_PHOTO_STAGES, PHOTO_KIND_LABELS } from '../../constants/photoKinds';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { playLightHaptic } from '../../services/haptics';
import { pickImages } from '../../services/media/images';
import { showToast } from '../../stores/toastStore';
import { PAGE_MARGIN, radius } from '../../theme';
import { formatCount } from '../../utils/plural';
import { CameraPreview } from '../media/CameraPreview';
import { CameraSpinner } from '../media/CameraSpinner';
import { MediaButton } from '../media/MediaButton';
import { MediaHeader } from '../media/MediaHeader';
import { MediaScreen } from '../media/MediaScreen';
import { ShutterButton } from '../media/ShutterButton';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { navigateBack } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CameraFallback } from './CameraFallback';
import { LastShotButton } from './LastShotButton';

const KIND_OPTIONS = Object.entries(PHOTO_KIND_LABELS).map(([value, label]) => ({ value, label }));

function describeProgress(addedCount, savingCount) {
  if (savingCount > 0) return `Saving ${formatCount(savingCount, 'photo')}…`;
  return addedCount > 0 ? `${formatCount(addedCount, 'photo')} added` : 'Add photos';
}

export function OrderCamera({ order }) {
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [kind, setKind] = useState(AFTER_PHOTO_STAGES.includes(order.stage) ? 'after' : 'before');
  const { addedPhotos, savingCount, addImages } = usePhotoCapture(order);
  const hasPreview = access === 'granted' && cameraStatus !== 'failed';

  // The preview unmounts under the viewer, and cannot capture until onCameraReady fires again.
  if (!isFocused && cameraStatus === 'ready') setCameraStatus('starting');

  // The shutter does not wait for addImages, so the next shot can follow at once.
  async function takePhoto() {
    playLightHaptic();
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      addImages([uri], kind);
    } catch {
      showToast('The photo wasn’t taken. Please try again.', { tone: 'danger' });
    }
  }

  async function choosePhotos() {
    try {
      addImages(await pickImages(), kind);
    } catch {
      showToast('Those photos couldn’t be opened. Please try again.', { tone: 'danger' });
    }
  }

  return (
    <MediaScreen>
      <MediaHeader
        title={order.clientName}
        subtitle={describeProgress(addedPhotos.length, savingCount)}
        onClose={navigateBack}
        right={
          hasPreview ? (
            <MediaButton
              icon={isFlashOn ? 'flash' : 'flash-off-outline'}
              color={isFlashOn ? 'primary' : 'onNavy'}
              label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
              onPress={() => setIsFlashOn(!isFlashOn)}
            />
          ) : null
        }
      />
      <View style={styles.preview}>
        {access === 'pending' ? <CameraSpinner /> : null}
        {hasPreview && isFocused ? (
          <CameraPreview
            ref={cameraRef}
            facing="back"
            flash={isFlashOn ? 'on' : 'off'}
            onStatusChange={setCameraStatus}
          />
        ) : null}
        {!hasPreview && access !== 'pending' ? (
          <CameraFallback
            isDenied={access === 'denied'}
            onRetry={() => setCameraStatus('starting')}
          />
        ) : null}
      </View>
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
          style={styles.kinds}
        />
        <Row>
          <Row flex>
            <MediaButton icon="images-outline" label="Choose from library" onPress={choosePhotos} />
            {addedPhotos.length > 0 ? (
              <LastShotButton order={order} photo={addedPhotos.at(-1)} />
            ) : null}
          </Row>
          <ShutterButton disabled={!hasPreview || cameraStatus !== 'ready'} onPress={takePhoto} />
          <Row flex justify="flex-end">
            <ActionButton compact label="Done" onPress={navigateBack} />
          </Row>
        </Row>
      </Column>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, borderRadius: radius.sheet, overflow: 'hidden' },
  controls: { padding: PAGE_MARGIN },
  kinds: { alignSelf: 'center', width: 220 },
});
