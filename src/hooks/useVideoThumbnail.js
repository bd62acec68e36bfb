import { useEffect, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { loadVideoThumbnail } from '../services/chatMedia/videoThumbnails';
import { selectIsInCall, useCallStore } from '../stores/callStore';
import { useIsOnline } from './useIsOnline';

/** Returns the video's first frame as an expo-image source, or null while it is unavailable. */
export function useVideoThumbnail({ id, fileName, url }) {
  const { videoMetadata } = useAdapters();
  const isOnline = useIsOnline();
  // Extraction creates a player, which changes the iOS audio session.
  const isInCall = useCallStore(selectIsInCall);
  const canLoad = !isInCall && (isOnline || Boolean(fileName));
  const [thumbnail, setThumbnail] = useState({});

  useEffect(() => {
    if (!canLoad) return undefined;

    let isCurrent = true;
    loadVideoThumbnail({ id, fileName, url }, videoMetadata).then((source) => {
      if (isCurrent) setThumbnail({ id, source });
    });
    return () => {
      isCurrent = false;
    };
  }, [canLoad, id, fileName, url, videoMetadata]);

  return thumbnail.id === id ? thumbnail.source : null;
}
