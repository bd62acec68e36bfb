import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { patchProfile } from '../../services/api/account';
import { queryClient } from '../../services/queryClient';
import { updateProfile } from '../../services/session';
import { showToast } from '../../stores/toastStore';
import { nameSchema } from '../../utils/fieldSchemas';
import { FormError } from '../forms/FormError';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';

const profileSchema = z.object({ name: nameSchema });

export function NameForm({ name, onSaved }) {
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { name } });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submitForm = useFormSubmit(form, async (changes) => {
    await updateProfile(() => patchProfile(changes));
    // Orders, histories and employee lists carry the name.
    queryClient.invalidateQueries();
    showToast('Name saved');
    onSaved();
  });

  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <ActionButton label="Save name" loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
