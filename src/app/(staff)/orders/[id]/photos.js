import { useLocalSearchParams } from 'expo-router';

import { OrderMediaRoute } from '../../../../components/photos/OrderMediaRoute';
import { OrderPhotoViewer } from '../../../../components/photos/OrderPhotoViewer';

export default function OrderPhotosScreen() {
  const { photoId } = useLocalSearchParams();

  return (
    <OrderMediaRoute>
      {(order) => <OrderPhotoViewer order={order} initialPhotoId={photoId} />}
    </OrderMediaRoute>
  );
}
