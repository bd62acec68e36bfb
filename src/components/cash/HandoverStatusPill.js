import { StatusPill } from '../ui/StatusPill';

const HANDOVER_STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export function HandoverStatusPill({ status }) {
  return <StatusPill {...HANDOVER_STATUSES[status]} />;
}
