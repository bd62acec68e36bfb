import { router } from 'expo-router';

import { useSession } from '../../hooks/useSession';
import { VisitRow } from '../booking/VisitRow';
import { PushPrompt } from '../notifications/PushPrompt';
import { Card } from '../ui/Card';
import { EmptyView } from '../ui/EmptyView';
import { SectionHeader } from '../ui/SectionHeader';
import { ActiveOrderCard } from './ActiveOrderCard';
import { BalanceRow } from './BalanceRow';
import { BookButton } from './BookButton';
import { BranchCard } from './BranchCard';
import { PointsCard } from './PointsCard';

/** A part of `home` is null when the client lacks its section. */
export function ClientHome({ home }) {
  const { branches } = useSession();
  const { activeOrders, upcomingAppointments, loyaltyPoints, balance } = home;
  const expectsUpdates = activeOrders?.length > 0 || upcomingAppointments?.length > 0;

  return (
    <>
      {activeOrders?.map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
      {activeOrders?.length === 0 ? <WelcomeCard /> : null}
      <BookButton />
      {upcomingAppointments?.length > 0 ? <NextVisit appointments={upcomingAppointments} /> : null}
      {balance ? <BalanceRow balance={balance} /> : null}
      {loyaltyPoints === null ? null : (
        <PointsCard points={loyaltyPoints} onPress={() => router.navigate('/my/loyalty')} />
      )}
      {expectsUpdates ? <PushPrompt /> : null}
      <SectionHeader title="Find us" />
      {branches.map((branch) => (
        <BranchCard key={branch.id} branch={branch} />
      ))}
    </>
  );
}

function WelcomeCard() {
  return (
    <Card padding="md">
      <EmptyView
        title="Ready when you are"
        message="Bring us your wheels and follow every step of the work here."
      />
    </Card>
  );
}

function NextVisit({ appointments }) {
  return (
    <>
      <SectionHeader
        title="Next visit"
        actionLabel="All visits"
        onAction={() => router.navigate('/my/visits')}
      />
      <VisitRow appointment={appointments[0]} />
    </>
  );
}
