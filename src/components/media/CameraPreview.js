import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

/**
 * A `CameraView` that fills its parent.
 * @param {{onStatusChange: (status: 'ready' | 'failed') => void}} props
 */
export function CameraPreview({ onStatusChange, ...cameraProps }) {
  return (
    <CameraView
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onStatusChange('ready')}
      onMountError={() => onStatusChange('failed')}
      style={StyleSheet.absoluteFill}
      {...cameraProps}
    />
  );
}
