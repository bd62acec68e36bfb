import { CALL_ENDINGS } from '../../constants/callTexts';
import { useAdapters } from '../../context/AdaptersContext';
import {
  acceptCall,
  dismissEndedCall,
  leaveCall,
  setCameraOn,
  setMuted,
  setSpeakerOn,
  startCall,
} from '../../services/calls';
import { CallControl } from './CallControl';

export function CallControls({ call }) {
  if (call.status === 'incoming') return <IncomingControls call={call} />;
  if (call.status === 'ended') return <EndedControls call={call} />;
  return <ActiveControls call={call} />;
}

function IncomingControls({ call }) {
  return (
    <>
      <CallControl isHangUp icon="call" label="Decline" onPress={leaveCall} />
      <CallControl
        icon={call.isVideo ? 'videocam' : 'call'}
        label="Answer"
        fill="successFill"
        onPress={acceptCall}
      />
    </>
  );
}

function ActiveControls({ call }) {
  const { isMuted = false, isSpeakerOn } = call;
  const isCameraOn = Boolean(call.cameraStream);
  return (
    <>
      <CallControl
        icon="mic-off-outline"
        label="Mute"
        isOn={isMuted}
        onPress={() => setMuted(!isMuted)}
      />
      <CallControl
        icon="videocam-outline"
        label="Camera"
        isOn={isCameraOn}
        onPress={() => setCameraOn(!isCameraOn)}
      />
      <CallControl
        icon="volume-high"
        label="Speaker"
        isOn={isSpeakerOn}
        onPress={() => setSpeakerOn(!isSpeakerOn)}
      />
      <CallControl isHangUp icon="call" label="Hang up" onPress={leaveCall} />
    </>
  );
}

function EndedControls({ call }) {
  const { systemSettings } = useAdapters();
  const { retryLabel } = CALL_ENDINGS[call.endReason];
  // Close is last, so that a late tap meant for Hang up does not start another call.
  return (
    <>
      {call.endReason === 'microphoneDenied' ? (
        <CallControl
          icon="settings-outline"
          label="Open settings"
          onPress={systemSettings.openSettings}
        />
      ) : null}
      {retryLabel ? (
        <CallControl
          icon="call"
          label={retryLabel}
          fill="successFill"
          onPress={() => startCall(call)}
        />
      ) : null}
      <CallControl icon="close" label="Close" onPress={dismissEndedCall} />
    </>
  );
}
