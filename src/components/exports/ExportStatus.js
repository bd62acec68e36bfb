import { getErrorMessage } from '../../utils/errors';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { Banner } from '../ui/Banner';

function getProgressTitle(progress) {
  if (progress === 0) return 'Preparing the file…';
  return progress < 1 ? `Downloading… ${Math.floor(progress * 100)}%` : 'Ready to share';
}

export function ExportStatus({ isOnline, isPending, progress, error }) {
  if (isPending) {
    return <Banner tone="info" icon="download-outline" title={getProgressTitle(progress)} />;
  }
  if (!isOnline) return <ConnectionBanner message="Go online to export" />;
  return error ? <Banner tone="danger" title={getErrorMessage(error)} /> : null;
}
