import { router } from 'expo-router';

import { useSession } from '../../hooks/useSession';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusPill } from '../ui/StatusPill';
import { formatAssignment } from './employeeText';

export function EmployeeGroup({ title, employees }) {
  const { user, branches } = useSession();
  if (employees.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {employees.map((employee) => (
          <ListRow
            key={employee.id}
            chevron
            title={employee.name}
            subtitle={formatAssignment(employee, branches)}
            leading={<InitialsAvatar name={employee.name} size={40} />}
            trailing={employee.id === user?.id ? <StatusPill label="You" /> : null}
            onPress={() => router.navigate(`/settings/team/${employee.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
