const MANAGER_SECTIONS = [
  'orders',
  'schedule',
  'chats',
  'money',
  'salaries',
  'storage',
  'clients',
  'loyalty',
];

const ROLE_DEFAULTS = {
  owner: { name: 'Olivia Hart', sections: [...MANAGER_SECTIONS, 'settings'] },
  manager: { name: 'Anna Novak', sections: MANAGER_SECTIONS },
  technician: { name: 'Tom Becker', sections: ['orders', 'chats', 'salaries'] },
  client: { name: 'Marta Nowak', sections: ['orders', 'schedule', 'chats', 'storage', 'loyalty'] },
};

export function createBranch(overrides) {
  const hours = ['09:00', '18:00'];
  return {
    id: 'branch-1',
    name: 'Riverside',
    timeZone: 'Europe/Berlin',
    utcOffsetMinutes: 60,
    workstations: 3,
    openHours: { mon: hours, tue: hours, wed: hours, thu: hours, fri: hours },
    address: null,
    phone: null,
    ...overrides,
  };
}

export function createCompany(overrides) {
  return {
    id: 'company-1',
    name: 'Apex Wheels',
    currency: 'EUR',
    currencyDigits: 2,
    loyaltyEarnPct: 5,
    loyaltyMaxRedeemPct: 20,
    ...overrides,
  };
}

export function createProfileWithoutCompany() {
  const account = { id: 'account-1', phone: '+442079460123', email: null };
  return { account, user: null, company: null, role: null, sections: [], branches: [] };
}

export function createProfile({ role = 'owner', branches = [createBranch()], ...overrides } = {}) {
  const { name, sections } = ROLE_DEFAULTS[role];
  const branchIds = branches.map((branch) => branch.id);
  const clientId = role === 'client' ? 'client-1' : null;
  return {
    ...createProfileWithoutCompany(),
    user: { id: `user-${role}`, name, role, branchIds, clientId },
    company: createCompany(),
    role,
    sections,
    branches,
    ...overrides,
  };
}
