import { useLocalSearchParams } from 'expo-router';

import { OrderMediaRoute } from './OrderMediaRoute';
import { OrderPhotoViewer } from './OrderPhotoViewer';

export function OrderPhotosScreen() {
  const { photoId } = useLocalSearchParams();

  return (
    <OrderMediaRoute>
      {(order) => <OrderPhotoViewer order={order} initialPhotoId={photoId} />}
    </OrderMediaRoute>
  );
}
