import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui/Banner';

/** A screen whose changes are not queued offline passes its own `message`. */
export function ConnectionBanner({ message = 'Changes are saved here' }) {
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return <Banner icon="cloud-offline-outline" title="No connection" message={message} />;
}
