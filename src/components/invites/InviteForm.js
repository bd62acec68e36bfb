import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { ROLE_LABELS } from '../../constants/roles';
import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { createInvite } from '../../services/settingsWrites';
import { SettingsScreen } from '../settings/SettingsScreen';
import { CheckRow } from '../ui/CheckRow';
import { FieldMessage } from '../ui/FieldMessage';
import { ListCard } from '../ui/ListCard';
import { OptionRow } from '../ui/OptionRow';
import { SectionHeader } from '../ui/SectionHeader';

const ROLE_OPTIONS = [
  {
    role: 'technician',
    icon: 'construct-outline',
    subtitle: 'Sees their own orders and moves them forward',
  },
  {
    role: 'manager',
    icon: 'briefcase-outline',
    subtitle: 'Takes in orders, assigns work and takes payments',
  },
];

const inviteSchema = z.object({
  role: z.string(),
  branchIds: z.array(z.string()).min(1, 'Choose at least one branch'),
});

export function InviteForm({ onCreated }) {
  const { branch, branches } = useCurrentBranch();
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { role: 'technician', branchIds: [branch.id] },
  });
  const { control } = form;
  const { field: roleField } = useController({ control, name: 'role' });
  const { field: branchField, fieldState } = useController({ control, name: 'branchIds' });
  const submitForm = useFormSubmit(form, async (values) => onCreated(await createInvite(values)));

  function setBranchChecked(branchId, isChecked) {
    const otherIds = branchField.value.filter((id) => id !== branchId);
    branchField.onChange(isChecked ? [...otherIds, branchId] : otherIds);
  }

  return (
    <SettingsScreen
      title="Invite an employee"
      control={control}
      action={{ label: 'Create invite code', onPress: submitForm }}
    >
      <SectionHeader title="Role" />
      <ListCard accessibilityRole="radiogroup">
        {ROLE_OPTIONS.map(({ role, ...rowProps }) => (
          <OptionRow
            key={role}
            title={ROLE_LABELS[role]}
            selected={role === roleField.value}
            onPress={() => roleField.onChange(role)}
            {...rowProps}
          />
        ))}
      </ListCard>
      <SectionHeader title="Branches" />
      <ListCard>
        {branches.map(({ id, name, address }) => (
          <CheckRow
            key={id}
            title={name}
            subtitle={address}
            checked={branchField.value.includes(id)}
            onChange={(isChecked) => setBranchChecked(id, isChecked)}
          />
        ))}
      </ListCard>
      <FieldMessage error={fieldState.error?.message} />
    </SettingsScreen>
  );
}
