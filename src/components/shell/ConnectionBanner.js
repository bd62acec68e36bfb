import { router } from 'expo-router';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsQueueDelayed, useQueueEntries } from '../../hooks/useQueueEntries';
import { formatCount } from '../../utils/plural';
import { Banner } from '../ui/Banner';

const OFFLINE_PROPS = { icon: 'cloud-offline-outline', title: 'No connection' };
const SYNC_LINK_PROPS = { actionLabel: 'View', onAction: () => router.navigate('/sync') };

/** A screen whose changes are not queued offline passes its own `message`. */
export function ConnectionBanner({ message, showsQueue = !message }) {
  const isOnline = useIsOnline();
  const isDelayed = useIsQueueDelayed();
  const { entries, rejectedEntries } = useQueueEntries();

  if (!showsQueue || entries.length === 0) {
    if (isOnline) return null;
    return <Banner {...OFFLINE_PROPS} message={message ?? 'Changes are saved here'} />;
  }
  if (rejectedEntries.length > 0) {
    return (
      <Banner
        tone="danger"
        title={`${formatCount(rejectedEntries.length, 'change')} not accepted`}
        message={isOnline ? undefined : OFFLINE_PROPS.title}
        {...SYNC_LINK_PROPS}
      />
    );
  }

  const waitingText = `${formatCount(entries.length, 'change')} waiting`;
  if (!isOnline) return <Banner {...OFFLINE_PROPS} message={waitingText} {...SYNC_LINK_PROPS} />;
  if (!isDelayed) return null;
  return (
    <Banner icon="cloud-upload-outline" title={`${waitingText} to sync`} {...SYNC_LINK_PROPS} />
  );
}
