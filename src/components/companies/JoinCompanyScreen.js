import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSession } from '../../hooks/useSession';
import { joinCompany } from '../../services/api/companies';
import { startSession } from '../../services/session';
import { showToast } from '../../stores/toastStore';
import { nameSchema } from '../../utils/fieldSchemas';
import { IntroText } from '../auth/IntroText';
import { FormTextField } from '../forms/FormTextField';
import { getNextFieldProps } from '../forms/getNextFieldProps';
import { MembershipFormScreen } from './MembershipFormScreen';

const JOIN_CODE_LENGTH = 8;

const joinSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[^a-z0-9]/gi, '').toUpperCase())
    .pipe(
      z
        .string()
        .length(JOIN_CODE_LENGTH, `Enter the ${JOIN_CODE_LENGTH} letters and digits of your code`),
    ),
  name: nameSchema,
});

/** Joins a company with a code, and starts the member's session in it. */
export function JoinCompanyScreen() {
  const userName = useSession().user?.name ?? '';
  const form = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: '', name: userName },
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, async (values) => {
    const session = await joinCompany(values);
    await startSession(session);
    showToast(`You joined ${session.company.name}`);
  });

  return (
    <MembershipFormScreen
      title="Join a workshop"
      control={control}
      submitLabel="Join workshop"
      onSubmit={submitForm}
    >
      <IntroText title="Got a code?">
        Clients use the workshop’s code to book visits and follow their wheels. Staff use their
        invite.
      </IntroText>
      <FormTextField
        autoFocus
        control={control}
        name="code"
        label="Workshop or invite code"
        placeholder={`${JOIN_CODE_LENGTH} letters and digits`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...getNextFieldProps(form, 'name')}
      />
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        hint="The workshop will see it on orders."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </MembershipFormScreen>
  );
}
