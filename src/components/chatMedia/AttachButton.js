import { useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { pickAssets, storeAsset } from '../../services/chatMedia/assets';
import { stopVoicePlayback } from '../../services/chatMedia/voicePlayback';
import { selectIsInCall, useCallStore } from '../../stores/callStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errors';
import { MediaModal } from '../media/MediaModal';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { ChatCamera } from './ChatCamera';
import { MicrophoneDeniedSheet } from './MicrophoneDeniedSheet';

function showError(error) {
  showToast('Not sent', { tone: 'danger', detail: getErrorMessage(error) });
}

export function AttachButton({ onSend }) {
  const { videoMetadata } = useAdapters();
  const isInCall = useCallStore(selectIsInCall);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  // The modal would cover the call screen and hold the camera.
  if (isInCall && overlay === 'camera') setOverlay(null);

  function sendAsset(asset) {
    return storeAsset(asset).then(onSend).catch(showError);
  }

  async function sendFromLibrary() {
    const assets = await pickAssets(videoMetadata).catch(showError);
    closeOverlay();
    for (const asset of assets ?? []) await sendAsset(asset);
  }

  function sendFromCamera(asset) {
    closeOverlay();
    return sendAsset(asset);
  }

  function openCamera() {
    stopVoicePlayback();
    setOverlay('camera');
  }

  const actions = [
    {
      label: 'Camera',
      subtitle: isInCall ? 'Available after the call' : 'Take a photo or record a video',
      icon: 'camera-outline',
      disabled: isInCall,
      onPress: openCamera,
    },
    {
      label: 'Library',
      subtitle: 'Photos, or videos up to 100 MB',
      icon: 'images-outline',
      onPress: sendFromLibrary,
    },
  ];

  return (
    <>
      <IconButton icon="add" label="Attach photo or video" onPress={() => setOverlay('menu')} />
      <ActionSheet
        visible={overlay === 'menu'}
        onClose={closeOverlay}
        title="Send a photo or video"
        actions={actions}
      />
      <MicrophoneDeniedSheet visible={overlay === 'microphoneDenied'} onClose={closeOverlay} />
      {overlay === 'camera' ? (
        <MediaModal onClose={closeOverlay}>
          <ChatCamera
            onCapture={sendFromCamera}
            onOpenLibrary={sendFromLibrary}
            onMicrophoneDenied={() => setOverlay('microphoneDenied')}
            onClose={closeOverlay}
          />
        </MediaModal>
      ) : null}
    </>
  );
}
