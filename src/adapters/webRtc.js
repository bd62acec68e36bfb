import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

const ANDROID_12_API_LEVEL = 31;

/** Without this permission a call still works, but its audio session ignores Bluetooth headsets. */
async function requestBluetoothPermission() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

export const webRtc = {
  async getUserMedia(constraints) {
    if (constraints.audio) await requestBluetoothPermission();
    return mediaDevices.getUserMedia(constraints);
  },
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (track) => new MediaStream([track]),
  releaseStream(stream) {
    // stop() only disables a native track; release() frees the device.
    stream.getTracks().forEach((track) => track.stop());
    stream.release();
  },
};

/** `isOverlay` draws it above other video, which Android does not infer from the view order. */
export function StreamView({ stream, isMirrored = false, isOverlay, style }) {
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={style}
    />
  );
}
