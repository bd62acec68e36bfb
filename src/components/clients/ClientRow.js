import { formatPhone } from '../../utils/phone';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { PlateTag } from '../ui/PlateTag';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { ClientPills } from './ClientPills';

export function ClientRow({ client, onPress }) {
  const plate = client.vehicles.at(-1)?.plate;
  return (
    <Card padding="md" testID="client-row" onPress={onPress}>
      <Row gap="md">
        <InitialsAvatar name={client.name} />
        <Column flex gap="xs">
          <Typography variant="bodyStrong" numberOfLines={2}>
            {client.name}
          </Typography>
          <Row wrap gap="xs" justify="space-between">
            <Typography variant="caption" color="mutedText" numberOfLines={1}>
              {formatPhone(client.phone) || client.email}
            </Typography>
            {plate ? <PlateTag plate={plate} /> : null}
          </Row>
          <ClientPills client={client} />
        </Column>
      </Row>
    </Card>
  );
}
