import { useLocalSearchParams } from 'expo-router';

import { BookVisitFooter } from '../../../../components/booking/BookVisitFooter';
import { VisitDetails } from '../../../../components/booking/VisitDetails';
import { VisitFooter } from '../../../../components/booking/VisitFooter';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { ConnectionBanner } from '../../../../components/shell/ConnectionBanner';
import { QueryView } from '../../../../components/ui/QueryView';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useAppointment } from '../../../../hooks/useAppointments';

function renderFooter(appointment) {
  if (!appointment) return null;
  if (appointment.status === 'booked') return <VisitFooter appointment={appointment} />;
  return <BookVisitFooter label="Book another visit" />;
}

export default function VisitScreen() {
  return (
    <AccessGuard section="schedule">
      <OwnVisit />
    </AccessGuard>
  );
}

function OwnVisit() {
  const { id } = useLocalSearchParams();
  const query = useAppointment(id);

  return (
    <Screen
      header={<ScreenHeader title="Your visit" />}
      footer={renderFooter(query.data)}
      onRefresh={query.refetch}
    >
      <ConnectionBanner message="Showing saved details" />
      <QueryView query={query}>
        {(appointment) => <VisitDetails appointment={appointment} />}
      </QueryView>
    </Screen>
  );
}
