import { useState } from 'react';

import { useVoiceRecording } from '../../hooks/useVoiceRecording';
import { showToast } from '../../stores/toastStore';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { HoldToRecordButton } from './HoldToRecordButton';
import { MicrophoneDeniedSheet } from './MicrophoneDeniedSheet';
import { RecordingBar } from './RecordingBar';

const CANCEL_DISTANCE = 110;

/** The microphone button. While `onRecordingChange` reports true, it fills its parent row. */
export function VoiceRecorder({ onSend, onRecordingChange }) {
  const [isAccessDenied, setIsAccessDenied] = useState(false);
  const [slideDistance, setSlideDistance] = useState(0);
  const { mode, progress, startRecording, sendRecording, cancelRecording, interruptRecording } =
    useVoiceRecording({ onSend, onRecordingChange, onAccessDenied: () => setIsAccessDenied(true) });
  const isIdle = mode === 'idle';
  const isHeld = mode === 'hold';
  const hasButtons = !isIdle && !isHeld;

  function handleHold() {
    setSlideDistance(0);
    startRecording('hold');
  }

  function deleteRecording() {
    cancelRecording();
    showToast('Recording deleted', { tone: 'info' });
  }

  function handleSlide(distance) {
    if (!isHeld) return;
    if (distance >= CANCEL_DISTANCE) deleteRecording();
    else setSlideDistance(Math.max(0, distance));
  }

  return (
    <Row flex={!isIdle}>
      {hasButtons ? (
        <IconButton
          icon="trash-outline"
          label="Delete recording"
          color="danger"
          onPress={deleteRecording}
        />
      ) : null}
      {isIdle ? null : (
        <RecordingBar
          mode={mode}
          progress={progress}
          cancelFraction={isHeld ? slideDistance / CANCEL_DISTANCE : 0}
        />
      )}
      {hasButtons ? (
        <IconButton
          icon="arrow-up"
          label="Send voice message"
          color="onPrimary"
          fill="primary"
          onPress={sendRecording}
        />
      ) : (
        <HoldToRecordButton
          isHeld={isHeld}
          onHold={handleHold}
          onSlide={handleSlide}
          onRelease={sendRecording}
          onTerminate={interruptRecording}
          onActivate={() => startRecording('handsFree')}
        />
      )}
      <MicrophoneDeniedSheet visible={isAccessDenied} onClose={() => setIsAccessDenied(false)} />
    </Row>
  );
}
