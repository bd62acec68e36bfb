import { ConnectionBanner } from '../shell/ConnectionBanner';

export function OfflineBanner() {
  return <ConnectionBanner message="This may be out of date" />;
}
