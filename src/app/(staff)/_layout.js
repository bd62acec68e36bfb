import { MemberStack } from '../../components/shell/MemberStack';
import { useOfflinePrefetch } from '../../hooks/useOfflinePrefetch';

// A deep link to a detail screen keeps the tabs under it, so Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function StaffLayout() {
  useOfflinePrefetch();

  return <MemberStack />;
}
