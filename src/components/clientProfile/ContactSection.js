import { formatPhone } from '../../utils/phone';
import { PendingPill } from '../orders/PendingPill';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';
import { Typography } from '../ui/Typography';

export function ContactSection({ client }) {
  const contacts = [formatPhone(client.phone), client.email].filter(Boolean);
  return (
    <Card testID="client-contacts">
      <Row gap="md">
        <InitialsAvatar name={client.name} size={60} />
        <Column flex gap="xs">
          <Typography variant="heading" accessibilityRole="header">
            {client.name}
          </Typography>
          {contacts.map((contact) => (
            <Typography key={contact} selectable color="mutedText">
              {contact}
            </Typography>
          ))}
          {client.userId || client.isPending ? (
            <Row wrap gap="xs">
              {client.userId ? (
                <StatusPill tone="success" icon="phone-portrait-outline" label="Uses the app" />
              ) : null}
              {client.isPending ? <PendingPill /> : null}
            </Row>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}
