import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { formatDuration } from '../../utils/dates';
import { listMinutes, listWorkstations } from '../../utils/schedule';
import { FieldRow } from '../orderForm/FieldRow';
import { ListCard } from '../ui/ListCard';
import { OptionSheet } from '../ui/OptionSheet';
import { getClosedHoursMessage } from './appointmentSchema';
import { formatStart, formatWorkstation } from './appointmentText';
import { StartPicker } from './StartPicker';

const DURATION_OPTIONS = [
  ...listMinutes({ start: 15, end: 120 }, 15),
  ...listMinutes({ start: 120, end: 360 }, 30),
  ...listMinutes({ start: 360, end: 780 }, 60),
].map((value) => ({ value, label: formatDuration(value) }));

export function SlotFields({ form, branch }) {
  const { start, durationMin, workstation } = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const [editedField, setEditedField] = useState(null);
  const closedHoursMessage = getClosedHoursMessage(branch, { start, durationMin });

  function getEditorProps(name) {
    return {
      visible: editedField === name,
      onClose: () => setEditedField(null),
      onChange(value) {
        // The server's rejection applies to the previous combination of these fields.
        form.clearErrors(['root', 'start', 'durationMin', 'workstation']);
        form.setValue(name, value, { shouldDirty: true });
      },
    };
  }

  return (
    <>
      <ListCard>
        <FieldRow
          title="Starts"
          value={formatStart(start)}
          error={closedHoursMessage ? { message: closedHoursMessage } : errors.start}
          onPress={() => setEditedField('start')}
        />
        <FieldRow
          title="Duration"
          value={durationMin ? formatDuration(durationMin) : 'From the services'}
          error={errors.durationMin}
          onPress={() => setEditedField('durationMin')}
        />
        <FieldRow
          title="Workstation"
          value={formatWorkstation(workstation)}
          error={errors.workstation}
          onPress={() => setEditedField('workstation')}
        />
      </ListCard>
      <StartPicker title="Starts" start={start} {...getEditorProps('start')} />
      <OptionSheet
        title="Duration"
        options={DURATION_OPTIONS}
        value={durationMin}
        {...getEditorProps('durationMin')}
      />
      <OptionSheet
        title="Workstation"
        options={listWorkstations(branch.workstations).map((value) => ({
          value,
          label: formatWorkstation(value),
        }))}
        value={workstation}
        {...getEditorProps('workstation')}
      />
    </>
  );
}
