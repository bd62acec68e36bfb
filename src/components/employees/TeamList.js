import { router } from 'expo-router';

import { useEmployees } from '../../hooks/useEmployees';
import { usePendingInvites } from '../../hooks/usePendingInvites';
import { PendingInvites } from '../invites/PendingInvites';
import { SettingsScreen } from '../settings/SettingsScreen';
import { EmptyView } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';
import { EmployeeGroup } from './EmployeeGroup';

export function TeamList() {
  const employeesQuery = useEmployees();
  const invitesQuery = usePendingInvites();
  const isTeamEmpty = employeesQuery.data?.length === 1 && invitesQuery.data?.length === 0;

  return (
    <SettingsScreen
      title="Team"
      onRefresh={() => Promise.all([employeesQuery.refetch(), invitesQuery.refetch()])}
      action={{
        label: 'Invite an employee',
        icon: 'person-add-outline',
        onPress: () => router.navigate('/settings/invite'),
      }}
    >
      <QueryView query={employeesQuery}>
        {(employees) => (
          <>
            <EmployeeGroup title="Active" employees={employees.filter(({ active }) => active)} />
            <PendingInvites query={invitesQuery} />
            <EmployeeGroup
              title="Deactivated"
              employees={employees.filter(({ active }) => !active)}
            />
          </>
        )}
      </QueryView>
      {isTeamEmpty ? (
        <EmptyView
          title="Just you so far"
          message="Invite a manager or a technician with a code."
        />
      ) : null}
    </SettingsScreen>
  );
}
