import { useFormState } from 'react-hook-form';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { FormError } from '../forms/FormError';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { ActionButton } from '../ui/ActionButton';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';

/** The frame of the forms that create or join a company. Other props go to `Screen`. */
export function MembershipFormScreen({
  title,
  control,
  submitLabel,
  onSubmit,
  children,
  ...screenProps
}) {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const guard = useDiscardGuard(isDirty && !isSubmitting && !isSubmitSuccessful);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <ScreenFooter>
          <FormError control={control} onRetry={onSubmit} />
          <ActionButton label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
        </ScreenFooter>
      }
      {...screenProps}
    >
      <ConnectionBanner message="Connect to continue" />
      {children}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
