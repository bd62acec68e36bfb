import { useLocalSearchParams } from 'expo-router';

import { NewOrderScreen } from '../../../components/orderForm/NewOrderScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function NewOrderRoute() {
  const { clientId } = useLocalSearchParams();
  return (
    <AccessGuard managersOnly section="orders">
      <NewOrderScreen clientId={clientId} />
    </AccessGuard>
  );
}
