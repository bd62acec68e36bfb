import { useLocalSearchParams } from 'expo-router';

import { EditAppointmentScreen } from '../../../../components/appointments/EditAppointmentScreen';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { LoadingScreen } from '../../../../components/ui/LoadingScreen';
import { useAppointment } from '../../../../hooks/useAppointments';
import { useSession } from '../../../../hooks/useSession';

export default function EditAppointmentRoute() {
  return (
    <AccessGuard managersOnly section="schedule">
      <AppointmentLoader />
    </AccessGuard>
  );
}

function AppointmentLoader() {
  const appointmentQuery = useAppointment(useLocalSearchParams().id);
  const branchId = appointmentQuery.data?.branchId;
  const branch = useSession().branches.find(({ id }) => id === branchId);

  if (!branch) return <LoadingScreen title="Edit appointment" query={appointmentQuery} />;
  return <EditAppointmentScreen appointment={appointmentQuery.data} branch={branch} />;
}
