import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { WEEKDAYS } from '../../constants/weekdays';
import { createBranch, updateBranch } from '../../services/settingsWrites';
import { createOptionalTextSchema, optionalPhoneSchema } from '../../utils/fieldSchemas';
import { toPhoneInput } from '../../utils/phone';
import { FormPhoneField } from '../forms/FormPhoneField';
import { FormTextField } from '../forms/FormTextField';
import { SettingsForm } from '../settings/SettingsForm';
import { AffectedBookingsSheet } from './AffectedBookingsSheet';
import { BranchFields } from './BranchFields';
import { branchSchema, getDefaultBranchValues } from './branchSchema';
import { revealOpenHoursError } from './revealOpenHoursError';

const MAX_ADDRESS_LENGTH = 120;
const TEXT_FIELD_NAMES = ['branch.name', 'branch.address', 'branch.phone'];
const FIELD_NAMES = {
  name: 'branch.name',
  address: 'branch.address',
  phone: 'branch.phone',
  timeZone: 'branch.timeZone',
};

const formSchema = z.object({
  branch: branchSchema.extend({
    address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
    phone: optionalPhoneSchema,
  }),
});

function toFormValues({ name, address, phone, timeZone, workstations, openHours }) {
  return {
    name,
    address: address ?? '',
    phone: toPhoneInput(phone),
    timeZone,
    workstations,
    openHours: Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, openHours[weekday] ?? null])),
  };
}

/** Edits `branch`, or creates one without it. */
export function BranchForm({ branch }) {
  const scrollRef = useRef(null);
  const [newBranchId] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { branch: toFormValues(branch ?? getDefaultBranchValues()) },
  });
  const branchId = branch?.id;
  const [conflict, setConflict] = useState({ isVisible: false, bookings: [], fields: {} });

  function saveBranch({ branch: fields }) {
    if (!branchId) return createBranch({ id: newBranchId, ...fields });

    return updateBranch(branchId, fields).catch((error) => {
      if (error.code === 'bookings_affected') {
        setConflict({ isVisible: true, bookings: error.details.appointments, fields });
      }
      throw error;
    });
  }

  return (
    <SettingsForm
      title={branch ? 'Edit branch' : 'New branch'}
      form={form}
      fieldNames={FIELD_NAMES}
      submitLabel="Save branch"
      successMessage="Branch saved"
      scrollRef={scrollRef}
      onSubmit={saveBranch}
      renderSheet={(saveValues) => (
        <AffectedBookingsSheet
          visible={conflict.isVisible}
          bookings={conflict.bookings}
          onClose={() => setConflict({ ...conflict, isVisible: false })}
          onConfirm={() =>
            saveValues({ branch: { ...conflict.fields, allowAffectedBookings: true } })
          }
        />
      )}
      onLeave={() => router.dismissTo('/settings/branches')}
      onSettled={() => revealOpenHoursError(form, TEXT_FIELD_NAMES, scrollRef.current)}
    >
      <BranchFields control={form.control}>
        <FormTextField
          control={form.control}
          name="branch.address"
          label="Address"
          placeholder="Optional"
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <FormPhoneField control={form.control} name="branch.phone" placeholder="Optional" />
      </BranchFields>
    </SettingsForm>
  );
}
