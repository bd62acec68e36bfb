import { STAGES } from './stages';

export const DUE_STATUS_LABELS = { late: 'Late', today: 'Due today' };

const DUE_VIEWS = Object.entries(DUE_STATUS_LABELS).map(([due, label]) => ({
  id: due,
  label,
  filters: { due },
}));

const STAGE_VIEWS = Object.entries(STAGES).map(([stage, { label }]) => ({
  id: stage,
  label,
  filters: { stage },
}));

/** The chips of the order list. The first is the default. */
export const ORDER_VIEWS = [
  { id: 'active', label: 'Active', filters: { active: true } },
  ...DUE_VIEWS,
  { id: 'unpaid', label: 'Unpaid', filters: { unpaid: true } },
  ...STAGE_VIEWS,
  { id: 'all', label: 'All', filters: {} },
];
