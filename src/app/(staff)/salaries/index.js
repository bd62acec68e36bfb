import { useState } from 'react';

import { BranchSwitcher } from '../../../components/branches/BranchSwitcher';
import { ExportButton } from '../../../components/exports/ExportButton';
import { MonthStepper } from '../../../components/salaries/MonthStepper';
import { SalaryConnectionBanner } from '../../../components/salaries/SalaryConnectionBanner';
import { SalaryList } from '../../../components/salaries/SalaryList';
import { addMonths } from '../../../components/salaries/salaryMonths';
import { SalarySkeleton } from '../../../components/salaries/SalarySkeleton';
import { UnpaidMonthBanner } from '../../../components/salaries/UnpaidMonthBanner';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useAccess } from '../../../hooks/useAccess';
import { useCurrentBranch } from '../../../hooks/useCurrentBranch';
import { useSalaryPeriods } from '../../../hooks/useSalaries';
import { getBranchToday } from '../../../utils/dates';
import { getMonthPeriod } from '../../../utils/periods';

export default function SalariesScreen() {
  return (
    <AccessGuard section="salaries">
      <MonthlySalaries />
    </AccessGuard>
  );
}

function MonthlySalaries() {
  const { isOwner, isManager } = useAccess();
  const { branch, branchId } = useCurrentBranch();
  const currentMonth = getBranchToday(branch).slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const query = useSalaryPeriods({ month, branchId: isManager ? branchId : null });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Salaries"
          subtitle={isManager ? <BranchSwitcher /> : null}
          right={
            <ExportButton
              initialKind="salaries"
              initialPreset={month === currentMonth ? 'month' : null}
              initialPeriod={getMonthPeriod(month)}
            />
          }
        />
      }
      onRefresh={query.refetch}
    >
      <SalaryConnectionBanner />
      <MonthStepper month={month} currentMonth={currentMonth} onChange={setMonth} />
      {isOwner && month === currentMonth ? (
        <UnpaidMonthBanner month={addMonths(month, -1)} branchId={branchId} onOpen={setMonth} />
      ) : null}
      <QueryView query={query} skeleton={<SalarySkeleton />}>
        {(periods) => <SalaryList key={`${month}/${branchId}`} periods={periods} />}
      </QueryView>
    </Screen>
  );
}
