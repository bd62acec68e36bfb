import { useEffect, useRef } from 'react';
import { View } from 'react-native';

// A phone plays a remote audio track by itself, and a browser needs a media element.
function playAudioTrack({ track }) {
  if (track.kind !== 'audio') return;
  const audio = Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) });
  document.body.append(audio);
  track.addEventListener('ended', () => audio.remove());
}

export const webRtc = {
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('track', playAudioTrack);
    return connection;
  },
  createStream: (track) => new MediaStream([track]),
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
};

export function StreamView({ stream, isMirrored, style }) {
  const videoRef = useRef(null);
  const transform = isMirrored ? 'scaleX(-1)' : 'none';

  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{ width: '100%', height: '100%', objectFit: 'cover', transform }}
      />
    </View>
  );
}
