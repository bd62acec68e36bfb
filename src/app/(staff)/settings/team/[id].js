import { router, useLocalSearchParams } from 'expo-router';

import { EmployeeForm } from '../../../../components/employees/EmployeeForm';
import { SettingsScreen } from '../../../../components/settings/SettingsScreen';
import { AccessGuard } from '../../../../components/shell/AccessGuard';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { QueryView } from '../../../../components/ui/QueryView';
import { useEmployees } from '../../../../hooks/useEmployees';

export default function EmployeeScreen() {
  const { id } = useLocalSearchParams();
  return (
    <AccessGuard section="settings">
      <EmployeeLoader key={id} employeeId={id} />
    </AccessGuard>
  );
}

function EmployeeLoader({ employeeId }) {
  const employeesQuery = useEmployees();
  const employee = employeesQuery.data?.find(({ id }) => id === employeeId);
  if (employee) return <EmployeeForm employee={employee} />;
  return (
    <SettingsScreen title="Employee">
      <QueryView query={employeesQuery}>
        {() => (
          <EmptyView
            icon="person-outline"
            title="Employee not found"
            actionLabel="See the team"
            onAction={() => router.dismissTo('/settings/team')}
          />
        )}
      </QueryView>
    </SettingsScreen>
  );
}
