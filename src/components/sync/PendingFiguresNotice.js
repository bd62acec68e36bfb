import { useHasPendingFigures } from '../../hooks/useQueueEntries';
import { Banner } from '../ui/Banner';

export function PendingFiguresNotice({ clientId }) {
  const hasPendingFigures = useHasPendingFigures(clientId);
  if (!hasPendingFigures) return null;

  return (
    <Banner
      icon="cloud-upload-outline"
      title="Balance and points aren’t final"
      message="They don’t include changes waiting to sync."
    />
  );
}
