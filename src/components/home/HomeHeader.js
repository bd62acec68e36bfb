import { useEffect, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { subscribeToResume } from '../../services/connectivity';
import { getFirstName } from '../../utils/names';
import { BranchSwitcher } from '../branches/BranchSwitcher';
import { NotificationBell } from '../notifications/NotificationBell';
import { TabHeader } from '../ui/TabHeader';

function getGreeting() {
  const hour = new Date().getHours();
  if (hour < 5 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function HomeHeader() {
  const { user } = useSession();
  const [greeting, setGreeting] = useState(getGreeting);
  // Home stays mounted while the app is in the background, often overnight.
  useEffect(() => subscribeToResume(() => setGreeting(getGreeting())), []);

  const title = user ? `${greeting}, ${getFirstName(user.name)}` : greeting;
  return <TabHeader title={title} eyebrow={<BranchSwitcher />} right={<NotificationBell />} />;
}
