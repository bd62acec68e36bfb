function findPhoto(photos, kind, selectedId) {
  const candidates = photos.filter((photo) => photo.kind === kind);
  return candidates.find(({ id }) => id === selectedId) ?? candidates[0];
}

/**
 * Returns `{before, after}`, or null unless `photos` has both kinds.
 * A kind without a match in `selectedIds` gets its first photo.
 */
export function findPhotoPair(photos, selectedIds = {}) {
  const before = findPhoto(photos, 'before', selectedIds.before);
  const after = findPhoto(photos, 'after', selectedIds.after);
  return before && after ? { before, after } : null;
}
