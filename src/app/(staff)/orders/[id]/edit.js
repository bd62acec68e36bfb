import { useLocalSearchParams } from 'expo-router';

import { EditOrderScreen } from '../../../../components/orderForm/EditOrderScreen';
import { AccessGuard } from '../../../../components/shell/AccessGuard';

export default function EditOrderRoute() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard managersOnly section="orders">
      <EditOrderScreen orderId={id} />
    </AccessGuard>
  );
}
