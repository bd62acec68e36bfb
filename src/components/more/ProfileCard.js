import { router } from 'expo-router';

import { ROLE_LABELS } from '../../constants/roles';
import { useSession } from '../../hooks/useSession';
import { formatPhone } from '../../utils/phone';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';
import { Typography } from '../ui/Typography';

export function ProfileCard() {
  const { account, user, company, role } = useSession();
  if (!user) return null;
  return (
    <Card
      gap="md"
      accessibilityLabel={`Account: ${user.name}, ${company.name}`}
      onPress={() => router.navigate('/account')}
    >
      <Row gap="lg">
        <InitialsAvatar name={user.name} size={64} />
        <Column flex gap="xxs">
          <Typography variant="heading">{user.name}</Typography>
          <Typography variant="caption" color="mutedText">
            {account.email ?? formatPhone(account.phone)}
          </Typography>
        </Column>
        <Icon name="chevron-forward" size={18} color="mutedText" />
      </Row>
      <Divider />
      <Row>
        <Icon name="business-outline" color="mutedText" />
        <Typography flex variant="bodyMedium">
          {company.name}
        </Typography>
        <StatusPill tone="warning" label={ROLE_LABELS[role]} />
      </Row>
    </Card>
  );
}
