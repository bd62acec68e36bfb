import { useSocketStatus } from '../../hooks/useSocketStatus';
import { Banner } from '../ui/Banner';

export function SocketBanner() {
  if (useSocketStatus() !== 'disconnected') return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title="No connection"
      message="Messages will be sent later"
    />
  );
}
