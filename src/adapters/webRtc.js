import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

export const webRtc = {
  getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),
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
