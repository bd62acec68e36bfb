import { useAccess } from '../../hooks/useAccess';
import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useMoneySummary } from '../../hooks/useMoneyReports';
import { usePeriod } from '../../hooks/usePeriod';
import { refetchMoney } from '../../services/moneyCache';
import { BranchSwitcher } from '../branches/BranchSwitcher';
import { CashOverview } from '../cash/CashOverview';
import { ExportButton } from '../exports/ExportButton';
import { PaymentList } from '../payments/PaymentList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BalanceList } from './BalanceList';
import { FlaggedPaymentsBanner } from './FlaggedPaymentsBanner';
import { MoneyConnectionBanner } from './MoneyConnectionBanner';
import { PeriodChips } from './PeriodChips';
import { ReceivedCard } from './ReceivedCard';

const TABS = [
  { value: 'cash', label: 'Cash' },
  { value: 'balances', label: 'Balances', managersOnly: true },
  { value: 'payments', label: 'Payments' },
];

export function MoneyOverview({ requestedTab, onChangeTab }) {
  const { isManager } = useAccess();
  const { branchId } = useCurrentBranch();
  const periodProps = usePeriod();
  const { preset, period, today } = periodProps;
  const filters = { ...period, branchId };
  const summaryQuery = useMoneySummary(filters);
  const tabs = TABS.filter(({ managersOnly }) => isManager || !managersOnly);
  const tab = tabs.some(({ value }) => value === requestedTab) ? requestedTab : 'cash';

  const summarySection = (
    <>
      <MoneyConnectionBanner />
      <PeriodChips {...periodProps} />
      <ReceivedCard
        query={{ ...summaryQuery, refetch: refetchMoney }}
        period={period}
        today={today}
      />
      {isManager ? <FlaggedPaymentsBanner /> : null}
      <SegmentedControl options={tabs} value={tab} onChange={onChangeTab} />
    </>
  );

  return (
    <Screen
      scroll={tab === 'cash'}
      header={
        <ScreenHeader
          title="Money"
          subtitle={<BranchSwitcher />}
          right={
            <ExportButton initialKind="payments" initialPreset={preset} initialPeriod={period} />
          }
        />
      }
      onRefresh={refetchMoney}
    >
      {tab === 'cash' ? (
        <>
          {summarySection}
          <CashOverview branchId={branchId} />
        </>
      ) : null}
      {tab === 'balances' ? <BalanceList header={summarySection} /> : null}
      {tab === 'payments' ? <PaymentList header={summarySection} filters={filters} /> : null}
    </Screen>
  );
}
