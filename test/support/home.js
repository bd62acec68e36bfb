export function createCash(overrides) {
  return {
    employeeId: 'user-owner',
    employeeName: 'Olivia Hart',
    branchIds: ['branch-1'],
    amount: 0,
    paymentCount: 0,
    since: null,
    pendingAmount: 0,
    hasConfirmer: true,
    ...overrides,
  };
}

export function createHome(overrides) {
  return {
    orders: { hasOrders: true, openOrders: [] },
    setup: null,
    cash: createCash(),
    waitingHandoverCount: 0,
    ...overrides,
  };
}

export function createClientHome(overrides) {
  return { activeOrders: [], upcomingAppointments: [], loyaltyPoints: 0, balance: 0, ...overrides };
}
