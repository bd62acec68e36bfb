import { useAccess } from '../../hooks/useAccess';
import { openDialer } from '../../services/contactLinks';
import { formatPhone } from '../../utils/phone';
import { openClient } from '../clients/clientNavigation';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Typography } from '../ui/Typography';

export function AppointmentDetails({ appointment }) {
  const { clientId, clientName, clientPhone, serviceNames, note } = appointment;
  const { hasSection } = useAccess();
  return (
    <>
      <ListCard>
        <Row gap="md">
          <Column flex>
            <ListRow
              title={clientName}
              subtitle={clientPhone && formatPhone(clientPhone)}
              leading={<InitialsAvatar name={clientName} />}
              chevron={false}
              onPress={hasSection('clients') ? () => openClient({ id: clientId }) : undefined}
            />
          </Column>
          {clientPhone ? (
            <IconButton
              icon="call-outline"
              label="Call"
              color="accent"
              fill="primaryTint"
              onPress={() => openDialer(clientPhone)}
            />
          ) : null}
        </Row>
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
