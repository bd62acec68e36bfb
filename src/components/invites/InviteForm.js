import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { createInvite } from '../../services/settingsWrites';
import { BranchIdsField, NO_BRANCH_MESSAGE } from '../employees/BranchIdsField';
import { RoleField } from '../employees/RoleField';
import { SettingsScreen } from '../settings/SettingsScreen';

const INVITE_ROLES = ['technician', 'manager'];

const inviteSchema = z.object({
  role: z.enum(INVITE_ROLES),
  branchIds: z.array(z.string()).min(1, NO_BRANCH_MESSAGE),
});

export function InviteForm({ onCreated }) {
  const { branch } = useCurrentBranch();
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { role: 'technician', branchIds: [branch.id] },
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, async (values) => onCreated(await createInvite(values)));

  return (
    <SettingsScreen
      title="Invite an employee"
      control={control}
      action={{ label: 'Create invite code', onPress: submitForm }}
    >
      <RoleField control={control} roles={INVITE_ROLES} />
      <BranchIdsField control={control} />
    </SettingsScreen>
  );
}
