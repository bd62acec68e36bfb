import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { FormError } from '../forms/FormError';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { FieldMessage } from '../ui/FieldMessage';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

const codeSchema = z.object({ code: z.string().length(CODE_LENGTH, 'Enter all six digits') });

/**
 * Takes a one-time code, and submits it as soon as it is complete.
 * @param {object} props
 * @param {(code: string) => Promise<void>} props.onSubmit
 * @param {() => Promise<{resendAfterSeconds: number}>} props.onResend
 * @param {number} props.resendAfterSeconds The delay before the first resend.
 */
export function CodeForm({ onSubmit, onResend, resendAfterSeconds }) {
  const form = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { control } = form;
  const { field } = useController({ control, name: 'code' });
  const { errors, isSubmitting } = useFormState({ control });
  const submitForm = useFormSubmit(form, ({ code }) => onSubmit(code));
  const canRetry = errors.root?.type !== 'too_many_attempts';

  function changeCode(code) {
    // An ignored keystroke must not resubmit the same code: each submission uses one attempt.
    if (isSubmitting || code === field.value) return;

    form.clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) submitForm();
  }

  async function resendCode() {
    const response = await onResend();
    form.clearErrors();
    field.onChange('');
    return response;
  }

  return (
    <Column gap="md">
      <CodeInput value={field.value} onChange={changeCode} hasError={Boolean(errors.code)} />
      <FieldMessage error={errors.code?.message} />
      <FormError control={control} onRetry={canRetry ? submitForm : undefined} />
      <ActionButton label="Continue" loading={isSubmitting} onPress={submitForm} />
      <ResendCodeButton resendAfterSeconds={resendAfterSeconds} onResend={resendCode} />
    </Column>
  );
}
