import { useController } from 'react-hook-form';

import { useSession } from '../../hooks/useSession';
import { CheckRow } from '../ui/CheckRow';
import { FieldMessage } from '../ui/FieldMessage';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';

export const NO_BRANCH_MESSAGE = 'Choose at least one branch';

/** Edits the `branchIds` value of a form. */
export function BranchIdsField({ control }) {
  const { branches } = useSession();
  const { field, fieldState } = useController({ control, name: 'branchIds' });

  function setBranchChecked(branchId, isChecked) {
    const otherIds = field.value.filter((id) => id !== branchId);
    field.onChange(isChecked ? [...otherIds, branchId] : otherIds);
  }

  return (
    <>
      <SectionHeader title="Branches" />
      <ListCard>
        {branches.map(({ id, name, address }) => (
          <CheckRow
            key={id}
            title={name}
            subtitle={address}
            checked={field.value.includes(id)}
            onChange={(isChecked) => setBranchChecked(id, isChecked)}
          />
        ))}
      </ListCard>
      <FieldMessage error={fieldState.error?.message} />
    </>
  );
}
