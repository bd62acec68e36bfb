import { useAccess } from '../../hooks/useAccess';
import { formatPhone } from '../../utils/phone';
import { openClient } from '../clients/clientNavigation';
import { Card } from '../ui/Card';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Typography } from '../ui/Typography';

export function AppointmentDetails({ appointment }) {
  const { clientId, clientName, clientPhone, serviceNames, note } = appointment;
  const { hasSection } = useAccess();
  return (
    <>
      <ListCard>
        <ListRow
          title={clientName}
          subtitle={clientPhone && formatPhone(clientPhone)}
          leading={<InitialsAvatar name={clientName} />}
          onPress={hasSection('clients') ? () => openClient({ id: clientId }) : undefined}
        />
      </ListCard>
      <Card>
        <SectionHeader title="Services" />
        <Typography>{serviceNames.join('\n')}</Typography>
      </Card>
      {note ? (
        <Card>
          <SectionHeader title="Note" />
          <Typography selectable>{note}</Typography>
        </Card>
      ) : null}
    </>
  );
}
