import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { FormTextField } from '../forms/FormTextField';
import { SaveErrorBanner } from '../orderForm/SaveErrorBanner';
import { OnlineAction } from '../ui/OnlineAction';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { navigateBack, ScreenHeader } from '../ui/ScreenHeader';
import { appointmentSchema } from './appointmentSchema';
import { ServicesField } from './ServicesField';
import { SlotFields } from './SlotFields';

export function useAppointmentForm(defaultValues) {
  const form = useForm({ resolver: zodResolver(appointmentSchema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  return { form, guard: useDiscardGuard(isDirty) };
}

/** `appointmentForm` is the result of `useAppointmentForm`. */
export function AppointmentForm({
  title,
  appointmentForm,
  branch,
  clientName,
  clientAction,
  submitLabel,
  onSubmit,
}) {
  const { form, guard } = appointmentForm;
  const submitForm = useFormSubmit(form, async (values) => {
    await onSubmit(values);
    guard.allowLeaving();
    navigateBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={branch.name} />}
      footer={
        <ScreenFooter>
          <SaveErrorBanner control={form.control} />
          <OnlineAction
            offlineMessage="Booking needs a connection"
            label={submitLabel}
            onPress={submitForm}
          />
        </ScreenFooter>
      }
    >
      <ListCard>
        <ListRow
          title={clientName}
          leading={<InitialsAvatar name={clientName} />}
          trailing={clientAction}
        />
      </ListCard>
      <ServicesField form={form} />
      <SlotFields form={form} branch={branch} />
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label="Note"
        placeholder="Optional"
      />
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
