import { router, useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useSession } from '../../hooks/useSession';
import { resolveRecordLink } from '../../services/documents/recordLinks';
import { playLightHaptic } from '../../services/haptics';
import { PAGE_MARGIN, radius } from '../../theme';
import { CameraSpinner } from '../media/CameraSpinner';
import { MediaButton } from '../media/MediaButton';
import { MediaHeader } from '../media/MediaHeader';
import { MediaScreen } from '../media/MediaScreen';
import { CameraFallback } from '../photos/CameraFallback';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Row';
import { navigateBack } from '../ui/ScreenHeader';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen() {
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const isUnavailable = access === 'denied' || hasFailed;

  return (
    <MediaScreen>
      <MediaHeader
        title="Scan a code"
        subtitle="On a label, ticket or receipt"
        onClose={navigateBack}
      />
      {access === 'pending' ? <CameraSpinner /> : null}
      {isUnavailable ? (
        <View style={styles.preview}>
          <CameraFallback
            isDenied={access === 'denied'}
            deniedMessage="Allow the camera to scan codes, or go back and search by name or plate."
            failureMessage="Another app may be using it. You can still go back and search by name or plate."
            onRetry={() => setHasFailed(false)}
          />
        </View>
      ) : null}
      {access === 'granted' && !hasFailed && isFocused ? (
        <Scanner onMountError={() => setHasFailed(true)} />
      ) : null}
    </MediaScreen>
  );
}

function Scanner({ onMountError }) {
  const { QrCamera } = useAdapters();
  const { role } = useSession();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  // The camera can report a code several times before the next render.
  const hasNavigatedRef = useRef(false);

  function handleScan(text) {
    if (hasNavigatedRef.current) return;
    const path = resolveRecordLink(text, role);
    setHasForeignCode(path === null);
    if (path === null) return;

    hasNavigatedRef.current = true;
    playLightHaptic();
    router.replace(path);
  }

  return (
    <>
      <View style={styles.preview}>
        <QrCamera isTorchOn={isTorchOn} onScan={handleScan} onMountError={onMountError} />
        <Viewfinder />
        {hasForeignCode ? (
          <Banner
            title="That isn’t a Rimsmith code"
            message="Try the code on a label, ticket or receipt."
            style={styles.banner}
          />
        ) : null}
      </View>
      <Row justify="center" style={styles.controls}>
        <MediaButton
          size={64}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color={isTorchOn ? 'primary' : 'onNavy'}
          label={isTorchOn ? 'Turn light off' : 'Turn light on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, borderRadius: radius.sheet, overflow: 'hidden' },
  banner: { position: 'absolute', left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN },
  controls: { padding: PAGE_MARGIN },
});
