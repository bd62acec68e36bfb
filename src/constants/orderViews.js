import { STAGES } from './stages';

const STAGE_VIEWS = Object.entries(STAGES).map(([stage, { label }]) => ({
  id: stage,
  label,
  filters: { stage },
}));

/** The chips of the order list. The first is the default. */
export const ORDER_VIEWS = [
  { id: 'active', label: 'Active', filters: { active: true } },
  { id: 'unpaid', label: 'Unpaid', filters: { unpaid: true } },
  ...STAGE_VIEWS,
  { id: 'all', label: 'All', filters: {} },
];
