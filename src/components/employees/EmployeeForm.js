import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useMoney } from '../../hooks/useMoney';
import { useSession } from '../../hooks/useSession';
import { updateEmployee } from '../../services/settingsWrites';
import {
  createAmountSchema,
  formatPercentInput,
  nameSchema,
  percentSchema,
} from '../../utils/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { FormTextField } from '../forms/FormTextField';
import { SettingsForm } from '../settings/SettingsForm';
import { Banner } from '../ui/Banner';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { BranchIdsField, NO_BRANCH_MESSAGE } from './BranchIdsField';
import { EmployeeStatusButton } from './EmployeeStatusButton';
import { EmployeeSummary } from './EmployeeSummary';
import { RoleField } from './RoleField';

const EMPLOYEE_ROLES = ['technician', 'manager', 'owner'];

function createEmployeeSchema(currencyDigits) {
  return z
    .object({
      name: nameSchema,
      role: z.enum(EMPLOYEE_ROLES),
      branchIds: z.array(z.string()),
      baseSalary: createAmountSchema(currencyDigits, { isOptional: true }),
      pieceRatePct: percentSchema,
    })
    .refine(({ role, branchIds }) => role === 'owner' || branchIds.length > 0, {
      path: ['branchIds'],
      error: NO_BRANCH_MESSAGE,
    });
}

export function EmployeeForm({ employee }) {
  const { currency, currencyDigits, formatAmountInput } = useMoney();
  const isCurrentUser = useSession().user?.id === employee.id;
  const form = useForm({
    resolver: zodResolver(createEmployeeSchema(currencyDigits)),
    // A refetch updates the untouched fields, so a save never restores a stale cached rate.
    resetOptions: { keepDirtyValues: true },
    values: {
      name: employee.name,
      role: employee.role,
      branchIds: employee.branchIds,
      baseSalary: formatAmountInput(employee.baseSalary),
      pieceRatePct: formatPercentInput(employee.pieceRatePct),
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const losesSettings = isCurrentUser && role !== 'owner';

  return (
    <SettingsForm
      title="Employee"
      form={form}
      submitLabel="Save employee"
      successMessage="Employee saved"
      onSubmit={(values) => updateEmployee(employee.id, values)}
      onLeave={() => router.dismissTo(losesSettings ? '/' : '/settings/team')}
    >
      <EmployeeSummary employee={employee} />
      {employee.active ? null : <Banner title="Deactivated" message="No access to the workshop" />}
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <RoleField control={control} roles={EMPLOYEE_ROLES} />
      {losesSettings ? (
        <Banner title="You will lose Settings" message="Only another owner can undo this." />
      ) : null}
      {role === 'owner' ? null : <BranchIdsField control={control} />}
      <SectionHeader title="Pay" />
      <Row gap="md" align="flex-start">
        <FormAmountField
          flex
          control={control}
          name="baseSalary"
          label="Monthly base pay"
          currency={currency}
        />
        <FormTextField
          flex
          control={control}
          name="pieceRatePct"
          label="Piece rate"
          suffix="%"
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
      </Row>
      <FieldMessage hint="A change applies from this month. The piece rate is their share of each issued order assigned to them." />
      <EmployeeStatusButton employee={employee} />
    </SettingsForm>
  );
}
