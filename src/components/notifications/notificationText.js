const MANAGER_TOPICS = 'bookings, cash handovers and payments to check';

export const NOTIFICATION_TOPICS = {
  owner: MANAGER_TOPICS,
  manager: MANAGER_TOPICS,
  technician: 'orders assigned to you',
  client: 'finished wheels and upcoming visits',
};
