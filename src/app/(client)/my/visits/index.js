import { BookVisitFooter } from '../../../../components/booking/BookVisitFooter';
import { VisitRow } from '../../../../components/booking/VisitRow';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { ConnectionBanner } from '../../../../components/shell/ConnectionBanner';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { PagedList } from '../../../../components/ui/PagedList';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useAppointments } from '../../../../hooks/useAppointments';

export default function VisitsScreen() {
  return (
    <AccessGuard section="schedule">
      <OwnVisits />
    </AccessGuard>
  );
}

function OwnVisits() {
  const query = useAppointments({ upcoming: true });

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Upcoming visits" />}
      footer={<BookVisitFooter label="Book a visit" />}
    >
      <ConnectionBanner message="Showing saved visits" />
      <PagedList
        query={query}
        items={query.items}
        renderItem={({ item }) => <VisitRow appointment={item} />}
        empty={<EmptyView title="No visits booked" message="Pick a time that suits you." />}
      />
    </Screen>
  );
}
