import { differenceInHours } from 'date-fns/differenceInHours';

import { useNow } from '../../hooks/useNow';
import { InfoNote } from './InfoNote';

const CANCELLATION_CUTOFF_HOURS = 2;

/** @param {{start?: string}} props `start` is the selected slot, if any. */
export function CancellationNote({ start }) {
  const now = useNow();
  if (start && differenceInHours(start, now) < CANCELLATION_CUTOFF_HOURS) {
    return <InfoNote>This visit starts soon, so you would need to call us to cancel it.</InfoNote>;
  }
  return (
    <InfoNote>{`You can cancel up to ${CANCELLATION_CUTOFF_HOURS} hours before the start.`}</InfoNote>
  );
}
