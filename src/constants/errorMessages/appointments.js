export const APPOINTMENT_ERROR_MESSAGES = {
  appointment_converted: 'This appointment has already become an order.',
  booking_limit: 'You can have up to 5 upcoming visits. Cancel one, or call the workshop.',
  bookings_affected: 'Some bookings no longer fit these hours or workstations.',
  cancellation_too_late: 'It’s too late to cancel in the app. Please call the workshop.',
  outside_open_hours: 'The visit must start and end within open hours',
  service_archived: 'That service is no longer offered. Choose another.',
  slot_unavailable: 'That time isn’t available. Choose another.',
  start_in_past: 'That time has already passed',
  start_too_far: 'Choose a day within the next 90 days',
  unknown_workstation: 'This branch no longer has that workstation',
};
