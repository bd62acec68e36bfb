import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useSession } from '../../hooks/useSession';
import { TechnicianSheet } from '../orders/TechnicianSheet';
import { DividedList } from '../ui/DividedList';
import { OptionSheet } from '../ui/OptionSheet';
import { FieldRow } from './FieldRow';

export function AssignmentRows({ control }) {
  const { branches } = useSession();
  const { field: branchId } = useController({ control, name: 'branchId' });
  const { field: technician, fieldState } = useController({ control, name: 'technician' });
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function changeBranch(selectedId) {
    if (selectedId === branchId.value) return;
    branchId.onChange(selectedId);
    // The technician was selected from the previous branch's staff.
    technician.onChange(null);
  }

  return (
    <>
      <DividedList>
        {branches.length > 1 ? (
          <FieldRow
            title="Branch"
            value={branches.find(({ id }) => id === branchId.value)?.name}
            onPress={() => setSheetName('branch')}
          />
        ) : null}
        <FieldRow
          title="Technician"
          value={technician.value?.name ?? 'Not assigned'}
          error={fieldState.error}
          onPress={() => setSheetName('technician')}
        />
      </DividedList>
      <OptionSheet
        visible={sheetName === 'branch'}
        onClose={closeSheet}
        title="Branch"
        options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        value={branchId.value}
        onChange={changeBranch}
      />
      <TechnicianSheet
        visible={sheetName === 'technician'}
        onClose={closeSheet}
        branchId={branchId.value}
        selectedId={technician.value?.id}
        onSelect={technician.onChange}
      />
    </>
  );
}
