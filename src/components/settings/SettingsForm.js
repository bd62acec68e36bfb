import { useFormState } from 'react-hook-form';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showToast } from '../../stores/toastStore';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { SettingsScreen } from './SettingsScreen';

/**
 * A `SettingsScreen` that saves `form` and asks before discarding its changes.
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {Record<string, string>} [props.fieldNames] See `useFormSubmit`.
 * @param {string} props.submitLabel
 * @param {string} props.successMessage
 * @param {(values: object) => Promise<unknown>} props.onSubmit
 * @param {(values: object) => void} [props.onLeave] Navigates away after a save.
 * @param {() => void} [props.onSettled] Runs after every attempt, valid or not.
 * @param {(saveValues: (values: object) => Promise<void>) => import('react').ReactNode} [props.renderSheet]
 *   A sheet that can repeat a rejected save.
 */
export function SettingsForm({
  form,
  fieldNames,
  submitLabel,
  successMessage,
  onSubmit,
  onLeave,
  onSettled,
  renderSheet,
  children,
  ...screenProps
}) {
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const guard = useDiscardGuard(isDirty);

  async function saveValues(values) {
    const submittedInput = form.getValues();
    await onSubmit(values);
    showToast(successMessage);
    if (onLeave) {
      guard.allowLeaving();
      onLeave(values);
      return;
    }
    form.reset(submittedInput, { keepFieldsRef: true });
  }

  const submitForm = useFormSubmit(form, saveValues, { fieldNames });

  async function handleSubmit() {
    await submitForm();
    onSettled?.();
  }

  return (
    <SettingsScreen
      control={control}
      action={{ label: submitLabel, onPress: handleSubmit }}
      {...screenProps}
    >
      {children}
      {renderSheet?.(saveValues)}
      <DiscardChangesSheet guard={guard} />
    </SettingsScreen>
  );
}
