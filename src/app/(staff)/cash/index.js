import { router, useLocalSearchParams } from 'expo-router';

import { CashCard } from '../../../components/cash/CashCard';
import { CashEntryList } from '../../../components/cash/CashEntryList';
import { CashSkeleton } from '../../../components/cash/CashSkeleton';
import { HandoverList } from '../../../components/cash/HandoverList';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { ConnectionBanner } from '../../../components/shell/ConnectionBanner';
import { EmptyView } from '../../../components/ui/EmptyView';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useCashBalance } from '../../../hooks/useCash';
import { useSession } from '../../../hooks/useSession';

const VIEW_OPTIONS = [
  { value: 'payments', label: 'Payments' },
  { value: 'handovers', label: 'Handovers' },
];

function selectView(view) {
  router.setParams({ view });
}

export default function CashScreen() {
  const { employeeId, view } = useLocalSearchParams();
  const { user } = useSession();
  if (!user) return null;

  const screen = (
    <EmployeeCash
      employeeId={employeeId || user.id}
      view={view === 'handovers' ? view : 'payments'}
    />
  );
  // An employee's own cash needs no section.
  if (!employeeId || employeeId === user.id) return screen;
  return (
    <AccessGuard section="money" managersOnly>
      {screen}
    </AccessGuard>
  );
}

function EmployeeCash({ employeeId, view }) {
  const cashQuery = useCashBalance(employeeId);
  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Cash" subtitle={cashQuery.data?.employeeName} />}
    >
      <ConnectionBanner message="Showing saved figures" />
      <QueryView query={cashQuery} skeleton={<CashSkeleton />}>
        {(cash) => <CashRecords cash={cash} view={view} />}
      </QueryView>
    </Screen>
  );
}

function CashRecords({ cash, view }) {
  const { employeeId } = cash;
  const header = (
    <>
      <CashCard cash={cash} onOpenHandovers={() => selectView('handovers')} />
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={selectView} />
    </>
  );
  if (view === 'handovers') return <HandoverList filters={{ employeeId }} header={header} />;
  return (
    <CashEntryList
      employeeId={employeeId}
      header={header}
      empty={
        <EmptyView
          icon="cash-outline"
          title="No cash in hand"
          message="Cash payments are listed here until they are handed over."
        />
      }
    />
  );
}
