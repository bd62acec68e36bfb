import { Redirect, useLocalSearchParams } from 'expo-router';

import { BranchSwitcher } from '../../../../components/branches/BranchSwitcher';
import { MoneyConnectionBanner } from '../../../../components/money/MoneyConnectionBanner';
import { PaymentList } from '../../../../components/payments/PaymentList';
import { paymentFiltersSchema } from '../../../../components/payments/paymentSchemas';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { MoneyCard } from '../../../../components/ui/MoneyCard';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { PAYMENT_METHODS } from '../../../../constants/paymentMethods';
import { useCurrentBranch } from '../../../../hooks/useCurrentBranch';
import { useMoney } from '../../../../hooks/useMoney';
import { useMoneySummary } from '../../../../hooks/useMoneyReports';
import { formatPeriod } from '../../../../utils/periods';

export default function PaymentsScreen() {
  const { data: filters } = paymentFiltersSchema.safeParse(useLocalSearchParams());
  if (!filters) return <Redirect href="/money?tab=payments" />;

  return (
    <AccessGuard section="money">
      <PeriodPayments {...filters} />
    </AccessGuard>
  );
}

function PeriodPayments({ method, ...period }) {
  const { branchId } = useCurrentBranch();
  const { formatAmount } = useMoney();
  const { data: summary } = useMoneySummary({ ...period, branchId });
  const total = method ? summary?.byMethod[method] : summary?.received;

  return (
    <Screen scroll={false} header={<ScreenHeader title="Payments" subtitle={<BranchSwitcher />} />}>
      <MoneyConnectionBanner />
      <PaymentList
        filters={{ ...period, branchId, method }}
        header={
          <MoneyCard
            label={method ? `Received ${PAYMENT_METHODS[method].phrase}` : 'Received'}
            amount={summary ? formatAmount(total) : '—'}
            caption={formatPeriod(period)}
          />
        }
      />
    </Screen>
  );
}
