import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useForm, useFormState } from 'react-hook-form';

import { DiscardChangesSheet } from '../../../src/components/forms/DiscardChangesSheet';
import { FormTextField } from '../../../src/components/forms/FormTextField';
import { ActionButton } from '../../../src/components/ui/ActionButton';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { useDiscardGuard } from '../../../src/hooks/useDiscardGuard';
import { SheetProviders } from '../ui/SheetProviders';

function FormScreen() {
  const { control } = useForm({ defaultValues: { name: '' } });
  const { isDirty } = useFormState({ control });
  const guard = useDiscardGuard(isDirty);

  function saveForm() {
    guard.allowLeaving();
    router.back();
  }

  return (
    <Screen header={<ScreenHeader title="Client" />}>
      <FormTextField control={control} name="name" label="Name" />
      <ActionButton label="Save" onPress={saveForm} />
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

async function fillForm(name) {
  renderRouter(
    { _layout: () => <Stack />, index: () => null, form: FormScreen },
    { wrapper: SheetProviders },
  );
  await act(async () => router.push('/form'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), name));
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('an unchanged form closes without confirmation', async () => {
  await fillForm('');

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

test('Keep editing preserves the typed text', async () => {
  await fillForm('Marta');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marta');
});

test('Discard closes a changed form', async () => {
  await fillForm('Marta');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen).toHavePathname('/');
});

test('a saved form closes without confirmation', async () => {
  await fillForm('Marta');

  await pressButton('Save');

  expect(screen).toHavePathname('/');
});
