import { formatCount } from '../../utils/plural';
import { formatStart, formatWorkstation } from '../appointments/appointmentText';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { DividedList } from '../ui/DividedList';
import { ListRow } from '../ui/ListRow';

export function AffectedBookingsSheet({ bookings, ...sheetProps }) {
  return (
    <ConfirmSheet
      title={`This affects ${formatCount(bookings.length, 'booking')}`}
      message="Bookings stay on the schedule until you move or cancel them."
      confirmLabel="Save anyway"
      cancelLabel="Keep editing"
      {...sheetProps}
    >
      <DividedList>
        {bookings.map(({ id, clientName, start, workstation }) => (
          <ListRow
            key={id}
            icon="calendar-outline"
            title={clientName}
            subtitle={`${formatStart(start)} · ${formatWorkstation(workstation)}`}
          />
        ))}
      </DividedList>
    </ConfirmSheet>
  );
}
