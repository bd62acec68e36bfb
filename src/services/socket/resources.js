/** Maps a resource of `resource.changed` to the first elements of the query keys that show it. */
export const QUERY_ROOTS_BY_RESOURCE = {
  appointments: ['appointments', 'home'],
  cash: ['cash', 'home'],
  chats: ['chats'],
  clients: ['clients', 'loyalty', 'money', 'orders', 'storage', 'appointments', 'chats', 'home'],
  invites: ['invites', 'home'],
  notifications: ['notifications'],
  orders: ['orders', 'clients', 'loyalty', 'chats', 'home'],
  payments: ['money', 'home'],
  priceList: ['services', 'appointments', 'home'],
  salaries: ['salaries', 'home'],
  storage: ['storage', 'home'],
  team: [
    'employees',
    'invites',
    'memberships',
    'salaries',
    'cash',
    'money',
    'orders',
    'chats',
    'home',
  ],
};

/** These reload the profile and every query, because access and time zones affect them all. */
export const PROFILE_RESOURCES = ['profile', 'branches'];
