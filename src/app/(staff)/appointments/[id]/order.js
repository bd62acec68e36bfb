import { useLocalSearchParams } from 'expo-router';

import { AppointmentOrderScreen } from '../../../../components/orderForm/AppointmentOrderScreen';
import { AccessGuard } from '../../../../components/shell/AccessGuard';

export default function AppointmentOrderRoute() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="schedule">
      <AccessGuard managersOnly section="orders">
        <AppointmentOrderScreen appointmentId={id} />
      </AccessGuard>
    </AccessGuard>
  );
}
