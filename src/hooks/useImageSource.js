import { useEffect, useState } from 'react';

import { reportError } from '../services/crashReports';
import { getRemoteImageSource, getStoredFileUri } from '../services/media/mediaStorage';

/** Returns the expo-image source of the stored file if `media` has one, or else of its URL. */
export function useImageSource(media, variant) {
  const { fileName } = media;
  const [storedFile, setStoredFile] = useState({});

  useEffect(() => {
    if (!fileName) return undefined;

    let isCurrent = true;
    getStoredFileUri(fileName).then((uri) => {
      if (isCurrent) setStoredFile({ fileName, uri });
    }, reportError);
    return () => {
      isCurrent = false;
    };
  }, [fileName]);

  if (!fileName) return getRemoteImageSource(media, variant);
  return storedFile.fileName === fileName && storedFile.uri ? { uri: storedFile.uri } : null;
}
