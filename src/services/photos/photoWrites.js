import { randomUUID } from 'expo-crypto';

import { storeImage } from '../media/images';
import { deleteStoredFile } from '../media/mediaStorage';
import { addEntry, discardEntry } from '../offlineQueue';
import { toOrderSummary } from '../orders/orderOverlay';
import { createEvent } from '../orders/orderWrites';

function addPhotoEntry(order, fields) {
  return addEntry({ ...fields, order: toOrderSummary(order), dependencyIds: [order.id] });
}

/** Resolves once the photo is stored on the phone. Until it is uploaded, it has a `fileName`. */
export async function addPhoto(order, kind, uri) {
  const { id, at, userId } = createEvent(order.branchId);
  // The server sorts photos by this time, so it needs the milliseconds that `at` lacks.
  const request = { id, kind, at: new Date().toISOString() };
  const image = await storeImage(uri);
  try {
    await addPhotoEntry(order, {
      id,
      type: 'uploadPhoto',
      request,
      preview: { photo: { ...image, id, kind, takenAt: at, takenBy: userId } },
    });
  } catch (error) {
    await deleteStoredFile(image.fileName);
    throw error;
  }
  return id;
}

async function discardUpload(photoId) {
  try {
    await discardEntry(photoId);
  } catch (error) {
    if (error.code !== 'entry_in_flight') throw error;
  }
}

export async function removePhoto(order, photo) {
  await discardUpload(photo.id);
  if (photo.rejection) return;

  // A queued upload may be in flight or have lost its reply, so the server is told in any case.
  await addPhotoEntry(order, {
    id: randomUUID(),
    type: 'deletePhoto',
    request: { photoId: photo.id },
    preview: {},
  });
}
