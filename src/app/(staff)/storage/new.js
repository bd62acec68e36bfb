import { useLocalSearchParams } from 'expo-router';

import { AccessGuard } from '../../../components/shell/AccessGuard';
import { CheckInScreen } from '../../../components/storage/CheckInScreen';

export default function CheckInRoute() {
  const { orderId, clientId } = useLocalSearchParams();
  return (
    <AccessGuard managersOnly section="storage">
      <CheckInScreen orderId={orderId} clientId={clientId} />
    </AccessGuard>
  );
}
