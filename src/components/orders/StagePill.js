import { STAGES } from '../../constants/stages';
import { StatusPill } from '../ui/StatusPill';

export function StagePill({ stage }) {
  return <StatusPill {...STAGES[stage]} />;
}
