import { useLocalSearchParams } from 'expo-router';

import { AppointmentScreen } from '../../../../components/appointments/AppointmentScreen';
import { AccessGuard } from '../../../../components/shell/AccessGuard';

export default function AppointmentRoute() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="schedule">
      <AppointmentScreen appointmentId={id} />
    </AccessGuard>
  );
}
