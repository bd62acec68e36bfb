import { useAdapters } from '../../context/AdaptersContext';
import { EmptyView } from '../ui/EmptyView';

/** Takes `icon`, `title`, a `message` that says why access is needed, and further actions as children. */
export function PermissionDeniedView(props) {
  const { systemSettings } = useAdapters();
  return (
    <EmptyView {...props} actionLabel="Open settings" onAction={systemSettings.openSettings} />
  );
}
