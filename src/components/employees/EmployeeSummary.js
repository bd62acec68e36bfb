import { formatPhone } from '../../utils/phone';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function EmployeeSummary({ employee: { name, phone, email } }) {
  const contacts = [phone && formatPhone(phone), email].filter(Boolean);
  return (
    <ListCard>
      <ListRow
        title={name}
        subtitle={contacts.join('\n')}
        leading={<InitialsAvatar name={name} size={52} />}
      />
    </ListCard>
  );
}
