import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSession } from '../../hooks/useSession';
import { createCompany } from '../../services/api/companies';
import { startSession } from '../../services/session';
import { showToast } from '../../stores/toastStore';
import { nameSchema } from '../../utils/fieldSchemas';
import { BranchFields } from '../branches/BranchFields';
import { branchSchema, getDefaultBranchValues } from '../branches/branchSchema';
import { revealOpenHoursError } from '../branches/revealOpenHoursError';
import { FormTextField } from '../forms/FormTextField';
import { getNextFieldProps } from '../forms/getNextFieldProps';
import { SectionHeader } from '../ui/SectionHeader';
import { CurrencyField, getDefaultCurrency } from './CurrencyField';
import { MembershipFormScreen } from './MembershipFormScreen';

const TEXT_FIELD_NAMES = ['ownerName', 'name', 'branch.name'];

const companySchema = z.object({
  ownerName: nameSchema,
  name: nameSchema,
  currency: z.string(),
  branch: branchSchema,
});

/** Creates a company with its first branch, and starts the owner's session in it. */
export function CreateCompanyScreen() {
  const userName = useSession().user?.name ?? '';
  const scrollRef = useRef(null);
  // Every attempt sends the same ids, so a retry after a lost response creates nothing twice.
  const [companyId] = useState(randomUUID);
  const [branchId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: {
      ownerName: userName,
      name: '',
      currency: getDefaultCurrency(),
      branch: getDefaultBranchValues(),
    },
  });
  const { control } = form;

  const submitForm = useFormSubmit(form, async (values) => {
    const branch = { ...values.branch, id: branchId };
    await startSession(await createCompany({ ...values, id: companyId, branch }));
    showToast('Workshop created');
  });

  async function submitAndRevealError() {
    await submitForm();
    revealOpenHoursError(form, TEXT_FIELD_NAMES, scrollRef.current);
  }

  return (
    <MembershipFormScreen
      title="New workshop"
      control={control}
      submitLabel="Create workshop"
      onSubmit={submitAndRevealError}
      scrollRef={scrollRef}
    >
      <FormTextField
        control={control}
        name="ownerName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...getNextFieldProps(form, 'name')}
      />
      <FormTextField
        control={control}
        name="name"
        label="Workshop name"
        placeholder="As your clients know it"
        autoCapitalize="words"
        {...getNextFieldProps(form, 'branch.name')}
      />
      <CurrencyField control={control} name="currency" />
      <SectionHeader title="First branch" />
      <BranchFields control={control} />
    </MembershipFormScreen>
  );
}
