import { useController } from 'react-hook-form';

import { ROLE_LABELS } from '../../constants/roles';
import { CheckRow } from '../ui/CheckRow';
import { FieldMessage } from '../ui/FieldMessage';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';

export function MemberIdsField({ control, contacts }) {
  const { field, fieldState } = useController({ control, name: 'memberIds' });
  const addMember = (memberId) => field.onChange([...field.value, memberId]);
  const removeMember = (memberId) => field.onChange(field.value.filter((id) => id !== memberId));

  return (
    <>
      <FieldMessage error={fieldState.error?.message} />
      <ListCard>
        {contacts.map(({ id, name, role }) => (
          <CheckRow
            key={id}
            title={name}
            subtitle={ROLE_LABELS[role]}
            trailing={<InitialsAvatar name={name} size={36} />}
            checked={field.value.includes(id)}
            onChange={(isChecked) => (isChecked ? addMember(id) : removeMember(id))}
          />
        ))}
      </ListCard>
    </>
  );
}
