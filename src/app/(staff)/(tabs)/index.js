import { CashSection } from '../../../components/home/CashSection';
import { HomeHeader } from '../../../components/home/HomeHeader';
import { HomeSkeleton } from '../../../components/home/HomeSkeleton';
import { OrderSections } from '../../../components/home/OrderSections';
import { SetupSection } from '../../../components/home/SetupSection';
import { TodaySection } from '../../../components/home/TodaySection';
import { PushPrompt } from '../../../components/notifications/PushPrompt';
import { openNewOrder } from '../../../components/orders/orderNavigation';
import { ConnectionBanner } from '../../../components/shell/ConnectionBanner';
import { FloatingButton } from '../../../components/ui/FloatingButton';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { useAccess } from '../../../hooks/useAccess';
import { useCurrentBranch } from '../../../hooks/useCurrentBranch';
import { useHome } from '../../../hooks/useHome';

export default function HomeScreen() {
  const { isManager, hasSection } = useAccess();
  const { branchId } = useCurrentBranch();
  const homeQuery = useHome(branchId);
  const isEmpty = homeQuery.data?.orders?.hasOrders === false;
  // The empty state has its own button. A failed load keeps this one, as orders queue offline.
  const hasNewOrderButton = isManager && hasSection('orders') && !isEmpty;

  return (
    <Screen
      header={<HomeHeader />}
      onRefresh={homeQuery.refetch}
      floatingButton={
        hasNewOrderButton ? <FloatingButton label="New order" onPress={openNewOrder} /> : null
      }
    >
      <ConnectionBanner />
      <QueryView query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => (
          <>
            <CashSection home={home} />
            <OrderSections orders={home.orders} />
            <TodaySection home={home} />
            <SetupSection setup={home.setup} />
            {isEmpty ? null : <PushPrompt />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
