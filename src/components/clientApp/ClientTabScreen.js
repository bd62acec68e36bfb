import { router } from 'expo-router';

import { useSession } from '../../hooks/useSession';
import { NotificationBell } from '../notifications/NotificationBell';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';
import { Touchable } from '../ui/Touchable';
import { OfflineBanner } from './OfflineBanner';

/** The frame of the client's tabs. Other props go to `Screen`. */
export function ClientTabScreen({ title, children, ...screenProps }) {
  const { company, user } = useSession();
  if (!user) return null;

  const actions = (
    <>
      <NotificationBell />
      <Touchable accessibilityLabel="Account" onPress={() => router.navigate('/account')}>
        <InitialsAvatar name={user.name} />
      </Touchable>
    </>
  );

  return (
    <Screen
      header={<TabHeader title={title} eyebrow={company.name} right={actions} />}
      {...screenProps}
    >
      <OfflineBanner />
      {children}
    </Screen>
  );
}
