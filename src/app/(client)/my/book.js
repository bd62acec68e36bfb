import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { BookingForm } from '../../../components/booking/BookingForm';
import { BookingFrame } from '../../../components/booking/BookingFrame';
import { CallWorkshopView } from '../../../components/booking/CallWorkshopView';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { EmptyView } from '../../../components/ui/EmptyView';
import { QueryView } from '../../../components/ui/QueryView';
import { useAppointments } from '../../../hooks/useAppointments';
import { useCurrentBranch } from '../../../hooks/useCurrentBranch';
import { usePriceList } from '../../../hooks/usePriceList';

const MAX_UPCOMING_VISITS = 5;

export default function BookScreen() {
  return (
    <AccessGuard section="schedule">
      <VisitBooking />
    </AccessGuard>
  );
}

function VisitBooking() {
  // Every attempt sends the same id, so a retry cannot create a second appointment.
  const [appointmentId] = useState(randomUUID);
  const { branch } = useCurrentBranch();
  const priceListQuery = usePriceList();
  const upcomingQuery = useAppointments({ upcoming: true });
  const services = priceListQuery.data?.filter(({ active }) => active) ?? [];
  const otherVisits = upcomingQuery.items.filter(
    ({ id, status }) => id !== appointmentId && status === 'booked',
  );

  if (otherVisits.length >= MAX_UPCOMING_VISITS) {
    return (
      <BookingFrame onRefresh={upcomingQuery.refetch}>
        <EmptyView
          icon="calendar-outline"
          title={`You have ${otherVisits.length} visits booked`}
          message={`You can hold up to ${MAX_UPCOMING_VISITS} at a time. Cancel one to make room.`}
          actionLabel="See my visits"
          onAction={() => router.replace('/my/visits')}
        />
      </BookingFrame>
    );
  }
  if (services.length > 0) return <BookingForm appointmentId={appointmentId} services={services} />;

  return (
    <BookingFrame onRefresh={priceListQuery.refetch}>
      <QueryView query={priceListQuery}>
        {() => (
          <CallWorkshopView
            title="Nothing to book yet"
            message="The workshop hasn’t listed its services. Get in touch to arrange a visit."
            phone={branch?.phone}
          />
        )}
      </QueryView>
    </BookingFrame>
  );
}
