import { openDialer } from '../../services/contactLinks';
import { EmptyView } from '../ui/EmptyView';

/** An `EmptyView` whose action dials `phone`, if the branch has one. */
export function CallWorkshopView({ phone, ...viewProps }) {
  return (
    <EmptyView
      actionLabel="Call the workshop"
      actionIcon="call-outline"
      onAction={phone ? () => openDialer(phone) : undefined}
      {...viewProps}
    />
  );
}
