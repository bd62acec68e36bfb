// List rows have `coverPhoto` only. The order card also has `photos`.

/** As on the server, the cover is the newest "after" photo, or else the first photo. */
function replacePhotos(order, photos) {
  const coverPhoto = photos.findLast(({ kind }) => kind === 'after') ?? photos[0] ?? null;
  return { ...order, photos, coverPhoto };
}

export function applyPhotoUpload(order, { preview: { photo } }) {
  if (!order.photos) {
    const isCover = photo.kind === 'after' || !order.coverPhoto;
    return isCover ? { ...order, coverPhoto: photo } : order;
  }
  if (order.photos.some(({ id }) => id === photo.id)) return order;
  return replacePhotos(order, [...order.photos, photo]);
}

export function applyPhotoDeletion(order, { request: { photoId } }) {
  const remainingPhotos = order.photos?.filter(({ id }) => id !== photoId);
  if (remainingPhotos) return replacePhotos(order, remainingPhotos);
  return order.coverPhoto?.id === photoId ? { ...order, coverPhoto: null } : order;
}
