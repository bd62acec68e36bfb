import { useController } from 'react-hook-form';

import { ROLE_LABELS } from '../../constants/roles';
import { ListCard } from '../ui/ListCard';
import { OptionRow } from '../ui/OptionRow';
import { SectionHeader } from '../ui/SectionHeader';

const ROLE_ROW_PROPS = {
  technician: {
    icon: 'construct-outline',
    subtitle: 'Sees their own orders and moves them forward',
  },
  manager: {
    icon: 'briefcase-outline',
    subtitle: 'Takes in orders, assigns work and takes payments',
  },
  owner: { icon: 'key-outline', subtitle: 'Has every branch, section and setting' },
};

/** Edits the `role` value of a form. */
export function RoleField({ control, roles }) {
  const { field } = useController({ control, name: 'role' });
  return (
    <>
      <SectionHeader title="Role" />
      <ListCard accessibilityRole="radiogroup">
        {roles.map((role) => (
          <OptionRow
            key={role}
            title={ROLE_LABELS[role]}
            selected={role === field.value}
            onPress={() => field.onChange(role)}
            {...ROLE_ROW_PROPS[role]}
          />
        ))}
      </ListCard>
    </>
  );
}
