import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onScan(text)` repeatedly while a code is in view. */
export function QrCamera({ isTorchOn, onScan, onMountError }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}
