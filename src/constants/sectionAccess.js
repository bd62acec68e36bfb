export const ACCESS_ROLE_OPTIONS = [
  { value: 'manager', label: 'Manager' },
  { value: 'technician', label: 'Technician' },
  { value: 'client', label: 'Client' },
];

export const ROLE_SCOPE_DESCRIPTIONS = {
  manager: 'Managers only ever reach their own branches.',
  technician: 'Technicians only ever reach their own work.',
  client: 'Clients only ever reach their own records.',
};

/** A section gives nothing to a role that has no description, so it is not offered to that role. */
export const GRANTABLE_SECTIONS = [
  {
    section: 'orders',
    title: 'Orders',
    icon: 'disc-outline',
    descriptions: {
      manager: 'Take in and assign orders, and take their payments',
      technician: 'See assigned orders and move them forward',
      client: 'Follow their orders and see past ones',
    },
  },
  {
    section: 'schedule',
    title: 'Schedule',
    icon: 'calendar-outline',
    descriptions: {
      manager: 'Book, move and cancel appointments',
      client: 'Book and cancel their own visits',
    },
  },
  {
    section: 'chats',
    title: 'Chats',
    icon: 'chatbubbles-outline',
    descriptions: {
      manager: 'Message and call the team and clients',
      technician: 'Message and call the team',
      client: 'Message and call the workshop',
    },
  },
  {
    section: 'money',
    title: 'Money',
    icon: 'wallet-outline',
    descriptions: {
      manager: 'See payments, cash and client balances',
      technician: 'Take payments on their own orders',
    },
  },
  {
    section: 'salaries',
    title: 'Salaries',
    icon: 'ribbon-outline',
    descriptions: {
      manager: 'See the pay of their branches’ employees',
      technician: 'See their own pay',
    },
  },
  {
    section: 'storage',
    title: 'Storage',
    icon: 'cube-outline',
    descriptions: {
      manager: 'Check sets in and release them',
      technician: 'Look up their branches’ sets, without editing',
      client: 'See their stored sets and the fee so far',
    },
  },
  {
    section: 'clients',
    title: 'Clients',
    icon: 'people-outline',
    descriptions: {
      manager: 'Browse, edit and invite all clients',
      technician: 'Look up any client, without editing',
    },
  },
  {
    section: 'loyalty',
    title: 'Loyalty',
    icon: 'gift-outline',
    descriptions: {
      manager: 'See clients’ points and their history',
      technician: 'See clients’ points',
      client: 'See their points and their history',
    },
  },
];
