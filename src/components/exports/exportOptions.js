const EXPORT_OPTIONS = [
  {
    kind: 'payments',
    title: 'Payments',
    subtitle: 'With refunds and voids',
    icon: 'card-outline',
    section: 'money',
  },
  {
    kind: 'client-balances',
    title: 'Client balances',
    subtitle: 'Opening, change and closing',
    icon: 'people-outline',
    section: 'money',
    managersOnly: true,
    isCompanyWide: true,
  },
  {
    kind: 'orders',
    title: 'Orders',
    subtitle: 'Received in the period',
    icon: 'receipt-outline',
    section: 'orders',
  },
  {
    kind: 'salaries',
    title: 'Salaries',
    subtitle: 'Each month in full',
    icon: 'wallet-outline',
    section: 'salaries',
  },
];

/** Takes the result of `useAccess`. */
export function listExportOptions({ hasSection, isManager }) {
  return EXPORT_OPTIONS.filter(
    ({ section, managersOnly }) => hasSection(section) && (isManager || !managersOnly),
  );
}
