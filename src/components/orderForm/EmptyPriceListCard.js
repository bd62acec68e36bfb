import { router } from 'expo-router';

import { useAccess } from '../../hooks/useAccess';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

export function EmptyPriceListCard() {
  const { isOwner } = useAccess();
  return (
    <Card>
      <Typography variant="bodyStrong">The price list is empty</Typography>
      <Typography color="mutedText">
        {isOwner
          ? 'Price a service, then come back. This form stays as you left it.'
          : 'Ask the owner to add services to it.'}
      </Typography>
      {isOwner ? (
        <ActionButton
          variant="secondary"
          label="Set up the price list"
          onPress={() => router.push('/settings/price-list')}
        />
      ) : null}
    </Card>
  );
}
