import { Redirect, useLocalSearchParams } from 'expo-router';

import { slotParamsSchema } from '../../../components/appointments/appointmentSchema';
import { NewAppointmentScreen } from '../../../components/appointments/NewAppointmentScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { useSession } from '../../../hooks/useSession';

export default function NewAppointmentRoute() {
  const { branchId, ...params } = useLocalSearchParams();
  const branch = useSession().branches.find(({ id }) => id === branchId);
  const { data: slot } = slotParamsSchema.safeParse(params);

  return (
    <AccessGuard managersOnly section="schedule">
      {branch && slot ? (
        <NewAppointmentScreen branch={branch} slot={slot} />
      ) : (
        <Redirect href="/schedule" />
      )}
    </AccessGuard>
  );
}
