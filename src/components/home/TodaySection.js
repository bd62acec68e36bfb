import { useQueuedConversions } from '../../hooks/useAppointments';
import { occupiesSlot } from '../../utils/schedule';
import { openSchedule } from '../appointments/appointmentNavigation';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { Column } from '../ui/Column';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const MAX_ROW_COUNT = 8;

/** `home.appointments` is null for a user without the schedule section. */
export function TodaySection({ home }) {
  const applyQueuedConversion = useQueuedConversions();
  if (!home.appointments) return null;

  const bookings = home.appointments.filter(occupiesSlot).map(applyQueuedConversion);
  // A new workshop's Home leads with its first order and the setup steps.
  if (bookings.length === 0 && home.orders?.hasOrders === false) return null;

  // On a full day, the rows are limited to the clients who have not arrived yet.
  const rows = bookings
    .filter(({ status }) => bookings.length <= MAX_ROW_COUNT || status === 'booked')
    .slice(0, MAX_ROW_COUNT);
  return (
    <Column gap="md">
      <SectionHeader title="Today" actionLabel="Schedule" onAction={openSchedule} />
      <ListCard>
        {bookings.length === 0 ? (
          <ListRow
            icon="calendar-outline"
            title="No appointments today"
            subtitle="New bookings appear here."
            onPress={openSchedule}
          />
        ) : null}
        {rows.map((booking) => (
          <AppointmentRow key={booking.id} appointment={booking} />
        ))}
        {rows.length < bookings.length ? (
          <ListRow title={`See all ${bookings.length}`} color="accent" onPress={openSchedule} />
        ) : null}
      </ListCard>
    </Column>
  );
}
