import { OrderCamera } from '../../../../components/photos/OrderCamera';
import { OrderMediaRoute } from '../../../../components/photos/OrderMediaRoute';

export default function OrderCameraScreen() {
  return <OrderMediaRoute>{(order) => <OrderCamera order={order} />}</OrderMediaRoute>;
}
