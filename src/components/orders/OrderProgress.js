import { STAGE_SEQUENCE } from '../../constants/stages';
import { ProgressSegments } from '../ui/ProgressSegments';

export function OrderProgress({ stage }) {
  return (
    <ProgressSegments
      label="Order progress"
      total={STAGE_SEQUENCE.length}
      completed={STAGE_SEQUENCE.indexOf(stage) + 1}
    />
  );
}
