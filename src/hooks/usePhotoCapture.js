import { useState } from 'react';

import { addPhoto } from '../services/photos/photoWrites';
import { showErrorToast } from '../stores/toastStore';
import { useOrderPhotos } from './useOrderPhotos';

/** Adds images to `order`, and tracks those added since the component mounted. */
export function usePhotoCapture(order) {
  const photos = useOrderPhotos(order);
  const [addedIds, setAddedIds] = useState([]);
  const [savingCount, setSavingCount] = useState(0);

  async function addImages(uris, kind) {
    setSavingCount((count) => count + uris.length);
    // Sequential, so that the photos' timestamps follow the selection order.
    for (const uri of uris) {
      await addPhoto(order, kind, uri).then(
        (id) => setAddedIds((ids) => [...ids, id]),
        showErrorToast,
      );
      setSavingCount((count) => count - 1);
    }
  }

  const addedPhotos = addedIds.flatMap((id) => photos.filter((photo) => photo.id === id));
  return { addedPhotos, savingCount, addImages };
}
