import { useLocalSearchParams } from 'expo-router';

import { SalaryActions } from '../../../components/salaries/SalaryActions';
import { SalaryConnectionBanner } from '../../../components/salaries/SalaryConnectionBanner';
import { SalaryDetails } from '../../../components/salaries/SalaryDetails';
import { SalarySkeleton } from '../../../components/salaries/SalarySkeleton';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { ScreenFooter } from '../../../components/ui/ScreenFooter';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useAccess } from '../../../hooks/useAccess';
import { useSalaryPeriod } from '../../../hooks/useSalaries';
import { formatMonth } from '../../../utils/dates';

export default function SalaryPeriodScreen() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="salaries">
      <SalaryPeriod periodId={id} />
    </AccessGuard>
  );
}

function SalaryPeriod({ periodId }) {
  const { isOwner } = useAccess();
  const query = useSalaryPeriod(periodId);
  const period = query.data;
  const isEditable = isOwner && period?.status === 'draft';

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title={period?.employeeName ?? 'Salary'}
          subtitle={period ? formatMonth(period.from) : null}
        />
      }
      footer={
        isEditable ? (
          <ScreenFooter>
            <SalaryActions period={period} />
          </ScreenFooter>
        ) : null
      }
    >
      <SalaryConnectionBanner />
      <QueryView query={query} skeleton={<SalarySkeleton />}>
        {() => <SalaryDetails period={period} isEditable={isEditable} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
