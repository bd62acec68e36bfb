import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { joinCompany } from '../../services/api/companies';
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

/**
 * A whole screen that joins a company with a code.
 * @param {object} props
 * @param {string} [props.userName] Prefills the member's name.
 * @param {(session: import('../../services/api/schema').SessionResponse) => Promise<void>} props.onJoined
 */
export function JoinCompanyForm({ userName = '', onJoined }) {
  const form = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: '', name: userName },
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, async (values) => onJoined(await joinCompany(values)));

  return (
    <MembershipFormScreen
      title="Join a workshop"
      control={control}
      submitLabel="Join workshop"
      onSubmit={submitForm}
    >
      <IntroText title="Got an invite?">Enter the code that the workshop sent you.</IntroText>
      <FormTextField
        autoFocus
        control={control}
        name="code"
        label="Invite code"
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
        hint="Your team will see it on orders."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </MembershipFormScreen>
  );
}
