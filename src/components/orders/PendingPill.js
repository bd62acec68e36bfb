import { StatusPill } from '../ui/StatusPill';

/** Marks a change that is still in the offline queue. */
export function PendingPill() {
  return <StatusPill tone="warning" icon="cloud-upload-outline" label="Waiting to send" />;
}
