import { useState } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { Sheet } from '../ui/Sheet';
import { FieldRow } from './FieldRow';

/** Edits the order form's field directly, so dismissing the sheet keeps the typed text. */
export function TextRow({ form, name, title, hint, multiline }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isEditing, setIsEditing] = useState(false);

  async function finishEditing() {
    if (await form.trigger(name)) setIsEditing(false);
  }

  return (
    <>
      <FieldRow
        title={title}
        value={field.value.trim() || 'None'}
        error={isEditing ? undefined : fieldState.error}
        onPress={() => setIsEditing(true)}
      />
      <Sheet visible={isEditing} onClose={() => setIsEditing(false)} title={title}>
        <FormTextField
          autoFocus
          hideLabel
          control={form.control}
          name={name}
          label={title}
          hint={hint}
          multiline={multiline}
          onSubmitEditing={multiline ? undefined : finishEditing}
        />
        <ActionButton label="Done" onPress={finishEditing} />
      </Sheet>
    </>
  );
}
