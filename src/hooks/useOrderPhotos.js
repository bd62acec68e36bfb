import { useQueueStore } from '../stores/queueStore';

/** Returns the order's photos and its rejected uploads (with `rejection`), "before" ones first. */
export function useOrderPhotos(order) {
  const entries = useQueueStore((state) => state.entries);
  const orderPhotos = order.photos ?? [];
  const rejectedPhotos = entries
    .filter((entry) => entry.type === 'uploadPhoto' && entry.order.id === order.id)
    .filter((entry) => entry.rejection && !orderPhotos.some(({ id }) => id === entry.id))
    .map(({ preview, rejection }) => ({ ...preview.photo, rejection }));

  const photos = [...orderPhotos, ...rejectedPhotos];
  return ['before', 'after'].flatMap((kind) => photos.filter((photo) => photo.kind === kind));
}
