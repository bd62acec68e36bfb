export const APPOINTMENT_STATUSES = {
  booked: { label: 'Booked', tone: 'info' },
  arrived: { label: 'Arrived', tone: 'success' },
  converted: { label: 'Order created', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  noShow: { label: 'No-show', tone: 'danger' },
};

/** An appointment in these statuses can be edited or converted. */
export const OPEN_STATUSES = ['booked', 'arrived'];

/** An appointment in these statuses does not occupy its slot. */
export const RELEASED_STATUSES = ['cancelled', 'noShow'];
