import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { DAMAGE_KIND_LABELS, DAMAGE_KINDS } from '../../constants/damageKinds';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { FormTextField } from '../forms/FormTextField';
import { ActionButton } from '../ui/ActionButton';
import { CheckRow } from '../ui/CheckRow';
import { DividedList } from '../ui/DividedList';
import { FieldMessage } from '../ui/FieldMessage';
import { TextButton } from '../ui/TextButton';
import { wheelDamageSchema } from './damageRecords';

export function WheelDamageForm({ record, onSave, onRemove }) {
  const form = useForm({
    resolver: zodResolver(wheelDamageSchema),
    defaultValues: { kinds: record?.kinds ?? [], note: record?.note ?? '' },
  });
  const { field: kinds, fieldState } = useController({ control: form.control, name: 'kinds' });
  const submitForm = useFormSubmit(form, onSave);

  function toggleKind(toggledKind, isChecked) {
    const isSelected = (kind) => (kind === toggledKind ? isChecked : kinds.value.includes(kind));
    kinds.onChange(DAMAGE_KINDS.filter(isSelected));
  }

  return (
    <>
      <DividedList>
        {DAMAGE_KINDS.map((kind) => (
          <CheckRow
            key={kind}
            title={DAMAGE_KIND_LABELS[kind]}
            color={kind === 'unsafe' ? 'danger' : undefined}
            checked={kinds.value.includes(kind)}
            onChange={(isChecked) => toggleKind(kind, isChecked)}
          />
        ))}
      </DividedList>
      <FieldMessage error={fieldState.error?.message} />
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label="Damage note"
        hint="The client sees this, and it is printed on the ticket"
      />
      <ActionButton label="Done" onPress={submitForm} />
      {record ? <TextButton label="Clear this wheel" color="danger" onPress={onRemove} /> : null}
    </>
  );
}
